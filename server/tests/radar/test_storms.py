from struct import pack

import pytest

from dev.fake_providers.nexrad.encoding import (
    FileHeader,
    encode_features,
    encode_offset,
    encode_packet,
    encode_text,
)
from tests.support.nexrad import (
    FILE_TIME,
    SITE,
    STORMS_PATH,
    compute_lon_lat,
    stub_file,
    stub_listing,
)

TRACK_HEADER = FileHeader(SITE, "NST", 58, FILE_TIME)
MESOCYCLONE_HEADER = FileHeader(SITE, "NMD", 141, FILE_TIME)
ATTRIBUTE_HEADER = FileHeader(SITE, "NCR", 37, FILE_TIME)


async def get_cell(client, cell_id="K4"):
    cells = (await client.get(STORMS_PATH)).json()["cells"]
    return next(cell for cell in cells if cell["id"] == cell_id)


def stub_attributes(providers, columns, cell_id="K4"):
    line = f"    {cell_id}  291/ 44 {columns}    30  65 10.2 >18.1    NEW"
    stub_file(providers, "NCR", encode_features(ATTRIBUTE_HEADER, graphic_lines=[line]))


def stub_untabulated_cell(providers):
    symbols = encode_packet(15, encode_offset(0, 100) + b"Z9")
    symbols += encode_packet(24, encode_packet(2, encode_offset(0, 110) + b"# "))
    stub_file(providers, "NST", encode_features(TRACK_HEADER, symbols))


async def test_files_are_joined_by_cell_id(client):
    cell = await get_cell(client)

    assert (cell["hail"]["sizeIn"], cell["rotation"]["strength"]) == (1.75, "strong")


async def test_motion_is_direction_of_travel(client):
    assert (await get_cell(client))["motion"] == {"towardDeg": 67, "speedKt": 30}


async def test_track_counts_from_volume_time(client):
    times = [point["time"][11:16] for point in (await get_cell(client))["track"]]

    assert times == ["18:50", "19:05", "19:20", "19:35"]


async def test_only_rotation_and_severe_hail_are_significant(client):
    cells = (await client.get(STORMS_PATH)).json()["cells"]

    assert [cell["id"] for cell in cells if cell["isSignificant"]] == ["K4", "B7", "R2"]


async def test_position_is_offset_from_radar(client, providers):
    stub_untabulated_cell(providers)

    cell = await get_cell(client, "Z9")

    assert (cell["lon"], cell["lat"]) == pytest.approx(compute_lon_lat(0, 100), abs=1e-4)


async def test_cell_beyond_table_gets_motion_from_track(client, providers):
    stub_untabulated_cell(providers)

    assert (await get_cell(client, "Z9"))["motion"] == {"towardDeg": 0, "speedKt": 22}


async def test_cell_beyond_table_has_unknown_attributes(client, providers):
    stub_untabulated_cell(providers)

    cell = await get_cell(client, "Z9")

    assert (cell["hail"], cell["rotation"], cell["hasTornadoSignature"]) == (None, None, None)


@pytest.mark.parametrize(
    ("column", "expected_hail"),
    [
        ("  0/ 90/<0.50", {"probabilityPct": 90, "sizeIn": 0.5, "sizeBound": "below"}),
        ("100/100/>4.00", {"probabilityPct": 100, "sizeIn": 4, "sizeBound": "above"}),
        ("  0/  0/ 0.00", {"probabilityPct": 0, "sizeIn": 0, "sizeBound": None}),
        ("   UNKNOWN   ", None),
    ],
)
async def test_hail_column(client, providers, column, expected_hail):
    stub_attributes(providers, f"NONE NONE  {column}")

    assert (await get_cell(client))["hail"] == expected_hail


async def test_top_above_highest_beam_is_lower_bound(client, providers):
    stub_attributes(providers, "NONE NONE     UNKNOWN")

    cell = await get_cell(client)

    assert (cell["topFt"], cell["isTopLowerBound"]) == (18_100, True)


@pytest.mark.parametrize("vortex_type", ["TVS ", "ETVS"])
async def test_tornado_signature_is_listed_first(client, providers, vortex_type):
    stub_attributes(providers, f"{vortex_type} NONE    0/  0/ 0.00", cell_id="F5")

    first_cell = (await client.get(STORMS_PATH)).json()["cells"][0]

    assert (first_cell["id"], first_cell["hasTornadoSignature"]) == ("F5", True)


async def test_mesocyclone_without_tracked_cell_is_listed(client, providers):
    offset = encode_offset(10, 10)
    symbols = encode_packet(20, offset + pack(">2H", 9, 10)) + encode_text("77", offset)
    line = "  77  045/  8  7L ??  24   23  < 4   >13   32       9     57  Y           4008"
    stub_file(providers, "NMD", encode_features(MESOCYCLONE_HEADER, symbols, table_lines=[line]))

    assert (await get_cell(client, "77"))["hasTornadoSignature"]


async def test_supplemental_scan_gets_cells_of_its_volume(client):
    response = await client.get(STORMS_PATH, params={"time": "2027-05-14T18:22:30Z"})

    assert response.json()["volumeTime"] == "2027-05-14T18:20:00Z"


async def test_file_without_cells_is_empty_list(client):
    body = (await client.get("/radar/sites/KMUX/storms")).json()

    assert (body["cells"], body["isComplete"]) == ([], True)


async def test_old_volume_is_no_recent_scan(client):
    response = await client.get("/radar/sites/KTWX/storms")

    assert (response.status_code, response.json()["code"]) == (404, "no_recent_scan")


async def test_wrong_track_product_is_provider_failure(client, providers):
    stub_file(providers, "NST", encode_features(MESOCYCLONE_HEADER))

    assert (await client.get(STORMS_PATH)).status_code == 503


async def test_invalid_attribute_file_makes_result_incomplete(client, providers):
    stub_file(providers, "NCR", b"truncated")

    body = (await client.get(STORMS_PATH)).json()

    assert (body["isComplete"], body["cells"][0]["hail"]) == (False, None)


async def test_invalid_attribute_row_makes_result_incomplete(client, providers):
    lines = [
        "    B7  291/ 44 NONE NONE     UNKNOWN    30  65 10.2 >18.1    NEW",
        "    K4  291/ 44 ???? NONE     UNKNOWN    30  65 10.2 >18.1    NEW",
    ]
    stub_file(providers, "NCR", encode_features(ATTRIBUTE_HEADER, graphic_lines=lines))

    assert not (await client.get(STORMS_PATH)).json()["isComplete"]


async def test_attribute_file_without_table_makes_result_incomplete(client, providers):
    stub_file(providers, "NCR", encode_features(ATTRIBUTE_HEADER))

    assert not (await client.get(STORMS_PATH)).json()["isComplete"]


async def test_tornado_signature_is_unknown_without_attribute_file(client, providers):
    stub_listing(providers, "NCR", [])

    assert (await get_cell(client))["hasTornadoSignature"] is None


async def test_late_attribute_file_completes_result(client, providers, clock):
    stub_listing(providers, "NCR", [])
    await client.get(STORMS_PATH)
    providers.clear_stubs()
    clock.advance_time(seconds=31)

    assert (await client.get(STORMS_PATH)).json()["isComplete"]
    assert providers.count_requests("/EAX_NST_") == 1


async def test_unknown_site_is_not_found(client):
    response = await client.get("/radar/sites/ZZZZ/storms")

    assert (response.status_code, response.json()["parameter"]) == (404, "siteId")
