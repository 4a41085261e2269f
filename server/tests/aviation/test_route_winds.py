import asyncio

import pytest

from echotop.aviation.route.wind_profile import interpolate_hours, select_levels_hpa
from echotop.providers.open_meteo.wind_payloads import WindPayload, list_level_variables


def request_route(client, ids):
    return client.get("/aviation/route", params={"ids": ids, "altitudeFt": 7500})


def count_requested_points(providers):
    urls = [request.url for request in providers.requests if request.url.path == "/v1/forecast"]
    return [len(url.params["latitude"].split(",")) for url in urls]


def build_payload(lower, upper, elevation_m=200):
    """Each level is its height in meters, direction, speed and temperature."""
    names = [*list_level_variables(850), *list_level_variables(800)]
    columns = {name: [value] for name, value in zip(names, [*lower, *upper], strict=True)}
    hourly = {"time": [0], "freezing_level_height": [3048], **columns}
    return WindPayload.model_validate({"elevation": elevation_m, "hourly": hourly})


async def test_longest_route_makes_one_request_of_eight_points(client, providers):
    await request_route(client, "KDEN,KICT,KMCI,KSTL,KORD,KDSM")

    assert count_requested_points(providers) == [8]


async def test_concurrent_routes_share_one_request(client, providers):
    await asyncio.gather(*(request_route(client, "KMKC,KSTL") for _ in range(3)))

    assert count_requested_points(providers) == [3]


async def test_another_process_requests_only_the_missing_points(create_client, providers):
    await request_route(await create_client(), "KMKC,KSTL")
    await request_route(await create_client(), "KSTL,KMKC")
    await request_route(await create_client(), "KSTL,KMKC,KTOP")

    first_count, second_count = count_requested_points(providers)
    assert first_count == 3
    assert second_count < 4


@pytest.mark.parametrize(
    ("altitude_ft", "expected_levels"),
    [(300, [1000, 925]), (5500, [850, 800]), (45000, [200, 150])],
)
def test_levels_surround_the_altitude(altitude_ft, expected_levels):
    assert select_levels_hpa(altitude_ft) == expected_levels


def test_wind_is_interpolated_as_a_vector():
    payload = build_payload((1476.4, 350, 20, 10), (1876.4, 10, 20, 6))

    (hour,) = interpolate_hours(payload, 5500)

    assert (hour.direction_deg, hour.speed_kt, hour.temp_c) == (360, 20, 8)
    assert hour.freezing_level_ft == 10_000


def test_level_below_the_ground_is_ignored():
    payload = build_payload((1480, 90, 5, 10), (1950, 270, 30, 6), elevation_m=1600)

    assert interpolate_hours(payload, 5500)[0].speed_kt == 30


def test_hour_without_values_is_omitted():
    assert interpolate_hours(build_payload([None] * 4, (1950, None, 30, 6)), 5500) == []
