import pytest

from echotop.products.catalog import DEFINITIONS, TOPICS


async def test_catalog_has_ten_topics_of_at_least_three_products(client):
    topics = (await client.get("/products")).json()["topics"]

    assert [len(topic["products"]) >= 3 for topic in topics] == [True] * 10


async def test_catalog_calls_no_provider(client, providers):
    await client.get("/products")

    assert providers.requests == []


def test_product_ids_are_unique():
    ids = [product.id for topic in TOPICS for entry in topic.entries for product in entry.products]

    assert len(ids) == len(set(ids))


async def test_every_product_of_all_seasons_is_issued_and_current(client, clock):
    for definition in DEFINITIONS.values():
        if definition.is_intermittent or definition.id == "hawaii-discussion":
            continue
        product = (await client.get(f"/products/{definition.id}?grid=39.1,-94.6")).json()

        assert product["issuedAt"] <= f"{clock():%FT%TZ}" < product["overdueAt"], definition.id


@pytest.mark.parametrize(
    ("product_id", "expected_statuses"),
    [
        ("tropical-map-atlantic", ["issued", "not_issued"]),
        ("tropical-outlook-atlantic", ["issued", "not_issued"]),
        ("snow-chance-day1", ["not_issued", "issued"]),
        ("winter-discussion", ["not_issued", "issued"]),
    ],
)
async def test_seasonal_product_status_in_may_and_january(
    client, clock, product_id, expected_statuses
):
    may_product = (await client.get(f"/products/{product_id}")).json()
    clock.advance_time(days=240)
    january_product = (await client.get(f"/products/{product_id}")).json()

    assert [may_product["status"], january_product["status"]] == expected_statuses
