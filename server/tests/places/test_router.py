import pytest


async def search_places(client, query):
    return (await client.get("/places", params={"query": query})).json()["places"]


@pytest.mark.parametrize(
    "query",
    [
        "Austin TX",
        "austin, tx",
        "  AUSTIN ,TX ",
        "Austin Texas",
        "78701",
        "78701-1234",
        "Austin, TX 78701",
        "Austin TX 78701-1234",
        "Austin, TX, 78701, USA",
        "1 Main St, Austin, TX 78701",
        "Austin, Tex",
        "Austin Tex.",
        "Austin, TX.",
        "Austin, T.X.",
        "Austin, TX 78701.",
        "Austin, TX 787",
        "Austin TX, USA",
        "Austin, TX U.S.A.",
        "78701 USA",
        "78701 TX",
    ],
)
async def test_search_finds_austin_texas(client, query):
    places = await search_places(client, query)

    assert [(place["name"], place["region"]) for place in places] == [("Austin", "Texas")]


@pytest.mark.parametrize("query", ["São Paulo", "sao paulo", "Sa\u0303o\u00a0Paulo Brazil"])
async def test_search_ignores_diacritics_and_unicode_form(client, query):
    assert [place["name"] for place in await search_places(client, query)] == ["São Paulo"]


async def test_search_accepts_two_word_qualifier(client):
    assert (await search_places(client, "London United Kingdom"))[0]["name"] == "London"


async def test_search_accepts_contracted_qualifier(client):
    assert (await search_places(client, "Miami, Fla."))[0]["region"] == "Florida"


@pytest.mark.parametrize("query", ["London, UK", "London U.K.", "London, England SW1A 1AA"])
async def test_search_finds_london_england(client, query):
    assert (await search_places(client, query))[0]["country"] == "United Kingdom"


async def test_town_after_a_postal_code_has_priority_over_the_same_us_zip_code(client):
    assert (await search_places(client, "78701 São Paulo"))[0]["name"] == "São Paulo"


async def test_qualifier_of_another_region_matches_nothing(client):
    assert await search_places(client, "Austin, Calif") == []


async def test_same_named_towns_have_their_regions(client):
    places = await search_places(client, "Portland")

    assert [place["region"] for place in places] == ["Oregon", "Maine"]


async def test_search_without_match_returns_empty_list(client):
    assert await search_places(client, "Zzyzx\x00 Nowhere") == []


@pytest.mark.parametrize("query", ["", " a ", ",,", "x" * 101])
async def test_search_rejects_query_outside_length_limits(client, query):
    response = await client.get("/places", params={"query": query})

    assert (response.status_code, response.json()["parameter"]) == (422, "query")


async def test_omitted_coordinate_defaults_to_zero(client, providers):
    result = {"id": 1, "name": "Greenwich", "latitude": 51.48}
    providers.stub_response("/v1/search", json={"generationtime_ms": 1, "results": [result]})

    assert (await search_places(client, "Greenwich"))[0]["lon"] == 0


async def test_unknown_elevation_marker_becomes_null(client, providers):
    result = {"id": 1, "name": "Reef", "elevation": 9999}
    providers.stub_response("/v1/search", json={"generationtime_ms": 1, "results": [result]})

    assert (await search_places(client, "Reef"))[0]["elevationM"] is None
