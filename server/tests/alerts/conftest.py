import pytest

from echotop.alerts.router import create_alerts_router
from tests.support.api_client import create_feature_client


@pytest.fixture
def stub_alert_list(providers):
    return lambda *features, **fields: providers.stub_response(
        "/alerts/active", json={"features": features, **fields}
    )


@pytest.fixture
def client(context):
    """Has only the alert routes, so that `run_jobs_once` polls no other feature's feed."""
    return create_feature_client(context, create_alerts_router)


@pytest.fixture
def create_client(create_app_context):
    return lambda: create_feature_client(create_app_context(), create_alerts_router)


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
