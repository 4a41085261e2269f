"""Sample text products in the providers' fixed-width formats. `texts/` holds their bodies."""

from datetime import datetime, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from dev.fake_providers.alerts.sample_zones import OFFICES_BY_PLACE_ID
from dev.fake_providers.products.point_forecast import compute_periods, format_point_table
from dev.fake_providers.sample_places import SAMPLE_PLACES

TEXT_DIRECTORY = Path(__file__).with_name("texts")

WPC = "NWS Weather Prediction Center College Park MD"
SPC = "NWS Storm Prediction Center Norman OK"
NHC = "NWS National Hurricane Center Miami FL"
CPC = "NWS Climate Prediction Center College Park MD"
EAX = "National Weather Service Kansas City/Pleasant Hill MO"

# The body file, product name and issuer of each `<type>/<location>`.
NWS_PRODUCTS = {
    **{
        f"AFD/{OFFICES_BY_PLACE_ID[place.id][0]}": (
            "quiet_discussion",
            "Area Forecast Discussion",
            f"National Weather Service {place.name} {place.admin1_code}",
        )
        for place in SAMPLE_PLACES
        if place.id in OFFICES_BY_PLACE_ID
    },
    "AFD/EAX": ("storm_discussion", "Area Forecast Discussion", EAX),
    "HWO/EAX": ("hazard_outlook", "Hazardous Weather Outlook", EAX),
    "FWF/EAX": ("fire_forecast", "Fire Weather Planning Forecast", EAX),
    "PMD/SPD": ("short_range", "Short Range Forecast Discussion", WPC),
    "PMD/EPD": ("extended_range", "Extended Forecast Discussion", WPC),
    "PMD/AK": ("quiet_discussion", "Alaska Extended Forecast Discussion", WPC),
    "PMD/HI": ("quiet_discussion", "Hawaii Extended Forecast Discussion", WPC),
    "PMD/MRD": ("extended_range", "Prognostic Discussion for 6 to 14 Day Outlooks", CPC),
    "SWO/DY1": ("storm_outlook_today", "Day 1 Convective Outlook", SPC),
    "SWO/DY2": ("storm_outlook_later", "Day 2 Convective Outlook", SPC),
    "SWO/DY3": ("storm_outlook_later", "Day 3 Convective Outlook", SPC),
    "SWO/D48": ("extended_range", "Day 4-8 Convective Outlook", SPC),
    "SWO/MCD": ("mesoscale", "Mesoscale Discussion 0712", SPC),
    "QPF/ERD": ("rainfall", "Excessive Rainfall Discussion", WPC),
    "QPF/HSD": ("winter_discussion", "Heavy Snow and Icing Discussion", WPC),
    "FWD/DY1": ("fire_outlook", "Day 1 Fire Weather Outlook", SPC),
    "FWD/DY2": ("fire_outlook", "Day 2 Fire Weather Outlook", SPC),
    "FWD/D38": ("fire_outlook", "Day 3-8 Fire Weather Outlook", SPC),
    "TWO/AT": ("tropical_outlook", "Tropical Weather Outlook", NHC),
    "TWO/EP": ("tropical_outlook", "Tropical Weather Outlook", NHC),
    "TWD/AT": ("tropical_discussion", "Tropical Weather Discussion", NHC),
    "TWD/EP": ("tropical_discussion", "Tropical Weather Discussion", NHC),
    "TCP/AT1": ("cyclone", "Tropical Storm Ana Advisory Number 5", NHC),
    "TCD/AT1": ("cyclone", "Tropical Storm Ana Discussion Number 5", NHC),
    "TCP/EP2": ("cyclone", "Hurricane Blanca Advisory Number 14", NHC),
    "TCD/EP2": ("cyclone", "Hurricane Blanca Discussion Number 14", NHC),
}
# Hawaii's discussion is overdue, so that the preview shows that state.
EXTRA_AGES_HOURS = {"PMD/EPD": 5, "PMD/AK": 9, "PMD/HI": 72, "PMD/MRD": 14, "SWO/D48": 7}
SWPC_PRODUCTS = {
    "3-day-forecast": ("space_forecast", "3-Day Forecast"),
    "discussion": ("space_discussion", "Forecast Discussion"),
}


def get_issue_time(now: datetime) -> datetime:
    return (now - timedelta(minutes=40)).replace(minute=20, second=0, microsecond=0)


def build_nws_product(address: str, now: datetime) -> dict[str, str]:
    file_stem, name, issuer = NWS_PRODUCTS[address]
    issued_at = get_issue_time(now) - timedelta(hours=EXTRA_AGES_HOURS.get(address, 0))
    header = f"000\nFXUS63 KWBC {issued_at:%d%H%M}\n{address.replace('/', '')}"
    masthead = f"{name}\n{issuer}\n{_format_local_time(issued_at)}"
    return {
        "issuanceTime": issued_at.isoformat(),
        "productCode": address[:3],
        "productName": name,
        "productText": f"\n{header}\n\n{masthead}\n\n{_render_body(file_stem, issued_at, now)}",
    }


def build_swpc_text(product_name: str, now: datetime) -> str:
    file_stem, name = SWPC_PRODUCTS[product_name]
    issued_at = get_issue_time(now)
    header = f":Product: {name}\n:Issued: {issued_at:%Y %b %d %H%M} UTC\n# Sample data\n#\n"
    return header + _render_body(file_stem, issued_at, now)


def _render_body(file_stem: str, issued_at: datetime, now: datetime) -> str:
    template = (TEXT_DIRECTORY / f"{file_stem}.txt").read_text()
    days = [issued_at + timedelta(days=index) for index in range(3)]
    periods = compute_periods(now)
    return template.format(
        local_time=_format_local_time(issued_at),
        days=days,
        valid_to=issued_at + timedelta(hours=3),
        periods=periods,
        point_table=format_point_table(periods),
    )


def _format_local_time(time: datetime) -> str:
    return f"{time.astimezone(ZoneInfo('America/Chicago')):%I%M %p %Z %a %b %d %Y}".lstrip("0")
