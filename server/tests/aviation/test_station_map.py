from echotop.aviation.map_thinning import thin_stations


async def get_map(client, bbox, zoom):
    return (await client.get("/aviation/map", params={"bbox": bbox, "zoom": zoom})).json()


def get_ids(station_map):
    return {station["icao"] for station in station_map["stations"]}


async def test_map_has_category_and_wind(client):
    station_map = await get_map(client, "-97,37,-92,41", 10)

    stations = {station["icao"]: station for station in station_map["stations"]}
    categories = {station["category"] for station in stations.values()}
    assert categories == {"VFR", "MVFR", "IFR", "LIFR", "Unknown"}
    assert stations["KMCI"]["wind"]["gustKt"] == 24
    assert station_map["totalCount"] == len(stations)


async def test_vfr_station_has_its_weather_codes(client):
    stations = (await get_map(client, "-95,39,-94,40", 10))["stations"]

    station = next(station for station in stations if station["icao"] == "KMKC")
    assert (station["category"], station["weatherCodes"]) == ("VFR", ["VCTS"])


async def test_low_zoom_keeps_the_major_airport(client):
    station_map = await get_map(client, "-96,38,-93,40", 5)

    assert get_ids(station_map) == {"KMCI"}
    assert station_map["totalCount"] > 10


async def test_thinning_is_independent_of_bbox(client):
    wide_ids = get_ids(await get_map(client, "-98,36,-91,42", 7))
    southern_ids = get_ids(await get_map(client, "-98,36,-91,39", 7))

    assert southern_ids
    assert southern_ids < wide_ids


async def test_bbox_can_cross_the_antimeridian(client):
    assert get_ids(await get_map(client, "140,10,-150,25", 5)) == {"PGUM", "PHNL"}


def test_thinning_separates_neighbors_in_adjacent_cells():
    positions = {f"K{index:03}": (0, index / 100) for index in range(100)}

    # 50 points are 0.275° at zoom 8.
    assert thin_stations(positions, 8) == {"K000", "K028", "K056", "K084"}
