from echotop.aviation.map_thinning import group_stations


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
    assert (station["category"], station["weatherCodes"]) == ("VFR", ["VCTS", "CB"])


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

    marker_ids = {group[0] for group in group_stations(positions, 8).values()}

    # 62 points are 0.341° at zoom 8.
    assert marker_ids == {"K000", "K035", "K070"}


async def test_marker_includes_its_overlapped_stations_at_the_highest_zoom(client):
    [station] = (await get_map(client, "-119,33,-118,34", 10))["stations"]

    overlapped = [(other["icao"], other["name"]) for other in station["overlappedStations"]]
    assert (station["icao"], overlapped) == ("KLAX", [("KHHR", "Hawthorne Muni")])


async def test_unthinned_map_lists_every_station(client):
    response = await client.get("/aviation/map?bbox=-119,33,-118,34&isThinned=false")

    assert get_ids(response.json()) == {"KLAX", "KHHR"}


async def test_open_ocean_has_no_stations(client):
    assert get_ids(await get_map(client, "-141,0,-140,1", 10)) == set()
