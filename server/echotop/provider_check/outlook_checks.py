from functools import partial

from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.outlooks.cyclones import parse_cyclones
from echotop.outlooks.feeds import CYCLONE_LAYER_IDS, RISK_SOURCES
from echotop.outlooks.schemas import OutlookHazard
from echotop.outlooks.storm_reports import parse_storm_reports
from echotop.provider_check.runner import Checks, CheckWarning
from echotop.providers.clients import ProviderClients


def list_outlook_checks(providers: ProviderClients, clock: Clock) -> Checks:
    return {
        **{
            f"outlooks/{hazard}/{name}": partial(_check_risk_file, providers, clock, hazard, name)
            for hazard, source in RISK_SOURCES.items()
            for name in source.slots
        },
        "outlooks/cyclones": partial(_check_cyclones, providers, clock),
        "outlooks/storm-reports": partial(_check_storm_reports, providers),
    }


async def _check_risk_file(
    providers: ProviderClients, clock: Clock, hazard: OutlookHazard, file_name: str
) -> None:
    if hazard == "severe":
        body = await providers.spc.fetch_outlook(file_name)
    else:
        body = await providers.map_services.fetch_rainfall_layer(file_name)
    source = RISK_SOURCES[hazard]
    period = source.parse_file(body, source.slots[file_name]).period
    if period is None:
        raise CheckWarning("The layer is empty; confirm that the center's graphic has no area")
    if period.valid_to <= clock():
        raise ProviderError(f"The outlook expired at {period.valid_to:%Y-%m-%d %H:%M %Z}")


async def _check_cyclones(providers: ProviderClients, clock: Clock) -> None:
    fetch_layer = providers.map_services.fetch_cyclone_layer
    for cyclone in parse_cyclones(*[await fetch_layer(layer_id) for layer_id in CYCLONE_LAYER_IDS]):
        if cyclone.cone is None or cyclone.expires_at <= clock():
            raise CheckWarning(f"{cyclone.name} has no cone or an overdue advisory")


async def _check_storm_reports(providers: ProviderClients) -> None:
    if not parse_storm_reports(await providers.storm_reports.fetch_reports()):
        raise CheckWarning("The provider sent no report for the past 24 hours")
