import asyncio

from tests.support.alert_features import format_time

PATH = "/products/mesoscale-discussions"


def stub_discussions(providers, *discussions):
    references = []
    for area, age_minutes, valid_to in discussions:
        references.append({"id": area, "issuanceTime": format_time(minutes=-age_minutes)})
        text = f"Areas affected...{area}\n\nValid 141700Z - {valid_to}Z\n\nSUMMARY...Hail."
        providers.stub_response(f"/products/{area}", json={"productText": text})
    providers.stub_response("location=MCD", json={"@graph": references})


async def test_each_current_discussion_is_a_section_newest_first(client, providers):
    stub_discussions(
        providers, ("Iowa", 60, "141930"), ("Ohio", 90, "141830"), ("Texas", 5, "150015")
    )

    sections = (await client.get(PATH)).json()["text"]["sections"]

    assert [section["title"] for section in sections] == ["Texas", "Iowa"]


async def test_lead_names_the_area_of_each_discussion(client, providers):
    stub_discussions(providers, ("Iowa", 60, "141930"), ("Texas", 5, "150015"))

    assert (await client.get(PATH)).json()["text"]["lead"] == "Texas · Iowa"


async def test_product_is_not_issued_after_the_last_expiry(client, providers):
    stub_discussions(providers, ("Ohio", 90, "141830"))

    assert (await client.get(PATH)).json()["status"] == "not_issued"


async def test_missing_text_of_a_listed_discussion_is_a_failure(client, providers):
    stub_discussions(providers, ("Iowa", 60, "141930"))
    providers.stub_response("/products/Iowa", json={})

    assert (await client.get(PATH)).status_code == 503


async def test_label_of_a_paragraph_becomes_a_subheading(client):
    (section,) = (await client.get(PATH)).json()["text"]["sections"]

    subheadings = [block["text"] for block in section["blocks"] if block["kind"] == "subheading"]
    assert subheadings == ["Summary", "Discussion"]


async def test_requests_for_different_grid_points_share_the_provider_calls(client, providers):
    stub_discussions(providers, ("Iowa", 60, "141930"))

    await asyncio.gather(*(client.get(f"{PATH}?grid=39.{digit},-94.6") for digit in range(10)))
    await client.get(PATH)

    assert providers.count_requests("location=MCD") == 1
    assert providers.count_requests("/products/Iowa") == 1
