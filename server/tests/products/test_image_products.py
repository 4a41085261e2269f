from io import BytesIO

import pytest
from PIL import Image

PRODUCT_URL = "/products/storm-map-day1"


def stub_png(providers, color="red", size=(40, 30)):
    body = BytesIO()
    Image.new("P", size, color).save(body, "PNG")
    providers.stub_response(".png", content=body.getvalue(), headers={"Content-Type": "image/png"})
    return body.getvalue()


async def fetch_image_fields(client):
    return (await client.get(PRODUCT_URL)).json()["image"]


async def test_image_is_proxied_unchanged(client, providers):
    expected_body = stub_png(providers)

    response = await client.get((await fetch_image_fields(client))["path"])

    assert (response.content, response.headers["Content-Type"]) == (expected_body, "image/png")
    assert "immutable" in response.headers["Cache-Control"]


async def test_product_image_and_thumbnail_share_one_call_across_processes(
    create_client, providers
):
    image = await fetch_image_fields(await create_client())
    other_client = await create_client()

    await other_client.get(image["path"])
    thumbnail = await other_client.get(image["thumbnailPath"])

    assert Image.open(BytesIO(thumbnail.content)).size == (480, 360)
    assert providers.count_requests() == 1


async def test_superseded_version_returns_latest_image_uncached(client, providers, clock):
    stub_png(providers, "red")
    old_path = (await fetch_image_fields(client))["path"]
    expected_body = stub_png(providers, "blue")
    clock.advance_time(minutes=6)

    response = await client.get(old_path)

    assert (response.content, response.headers["Cache-Control"]) == (expected_body, "no-store")
    assert (await fetch_image_fields(client))["path"] != old_path


async def test_image_without_last_modified_has_no_issue_time(client, providers):
    stub_png(providers)

    assert (await client.get(PRODUCT_URL)).json()["issuedAt"] is None


async def test_html_labelled_as_image_is_provider_failure(client, providers):
    providers.stub_response(".png", content=b"<html>", headers={"Content-Type": "image/png"})

    assert (await client.get(PRODUCT_URL)).status_code == 503


async def test_image_over_pixel_limit_is_provider_failure(client, providers):
    stub_png(providers, size=(7000, 6000))

    assert (await client.get(PRODUCT_URL)).status_code == 503


async def test_missing_seasonal_image_is_not_issued(client, providers):
    providers.stub_response("", 404)

    assert (await client.get("/products/ice-chance")).json()["status"] == "not_issued"


async def test_missing_all_year_image_is_provider_failure(client, providers):
    providers.stub_response("", 404)

    assert (await client.get(PRODUCT_URL)).status_code == 503


@pytest.mark.parametrize("product_id", ["unknown", "kp-index"])
async def test_image_route_is_404_for_product_without_image(client, product_id):
    assert (await client.get(f"/products/{product_id}/image")).status_code == 404
