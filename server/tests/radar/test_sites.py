from dev.fake_providers.nexrad.router import DOWN_SITE_ID

STATIONS_URL_PART = "/radar/stations"


async def get_status(client, site_id="KEAX"):
    sites = (await client.get("/radar/sites")).json()["sites"]
    return next(site["status"] for site in sites if site["id"] == site_id)


async def test_site_with_recent_data_is_operating(client):
    assert await get_status(client) == "operating"


async def test_site_with_old_data_is_down_despite_provider_status(client):
    assert await get_status(client, DOWN_SITE_ID) == "down"


async def test_site_without_latency_is_unknown(client, providers):
    features = [{"properties": {"id": "KEAX", "rda": None}}]
    providers.stub_response(STATIONS_URL_PART, json={"features": features})

    assert await get_status(client) == "unknown"


async def test_outdated_status_is_unknown(client, providers, clock):
    await get_status(client)
    providers.stub_response(STATIONS_URL_PART, 500)
    clock.advance_time(minutes=16)

    assert await get_status(client) == "unknown"


async def test_every_layer_id_template_resolves(client, services):
    layer_ids = [
        template.format(siteId="TJUA", tiltIndex=tilt_index)
        for product in (await client.get("/radar/sites")).json()["products"]
        for template in (product["layerIdTemplate"], product["colorBlindLayerIdTemplate"])
        for tilt_index in range(len(product["tiltsDeg"]) or 1)
        if template
    ]

    assert [services.layers.get_layer(layer_id).id for layer_id in layer_ids] == layer_ids
