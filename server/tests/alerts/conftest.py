import pytest


@pytest.fixture
def stub_alert_list(providers):
    return lambda *features, **fields: providers.stub_response(
        "/alerts/active", json={"features": features, **fields}
    )


@pytest.fixture
def fetch_alerts(client):
    async def fetch_body(grid="39.1,-94.6"):
        return (await client.get("/alerts", params={"grid": grid})).raise_for_status().json()

    return fetch_body


@pytest.fixture
def fetch_alert_ids(fetch_alerts):
    async def fetch_ids(grid="39.1,-94.6"):
        return [alert["id"] for alert in (await fetch_alerts(grid))["alerts"]]

    return fetch_ids
