from bisect import bisect_right

from echotop.core.units import KNOTS_PER_MPH
from echotop.products.builder import build_summary
from echotop.products.catalog import STORM_BINS, create_storm_entry
from echotop.products.schemas import ProductSummary, TropicalStorm
from echotop.providers.nhc.client import ActiveStorm

# The lowest sustained wind of Saffir-Simpson categories 1 to 5.
CATEGORY_THRESHOLDS_KT = [64, 83, 96, 113, 137]


def build_storms(storms: list[ActiveStorm]) -> list[TropicalStorm]:
    """Return the strongest storm first."""
    return [_build_storm(storm) for storm in sorted(storms, key=lambda row: -(row.wind_kt or 0))]


def _build_storm(storm: ActiveStorm) -> TropicalStorm:
    movement_mph = storm.movement_mph
    return TropicalStorm(
        **storm.model_dump(exclude={"storm_bin", "movement_mph"}),
        category=_compute_category(storm),
        movement_kt=None if movement_mph is None else round(movement_mph * KNOTS_PER_MPH, 1),
        advisory=_build_advisory(storm),
    )


def _compute_category(storm: ActiveStorm) -> int | None:
    if storm.classification != "HU" or storm.wind_kt is None:
        return None
    return bisect_right(CATEGORY_THRESHOLDS_KT, storm.wind_kt) or None


def _build_advisory(storm: ActiveStorm) -> ProductSummary | None:
    if storm.storm_bin not in STORM_BINS:
        return None
    return build_summary(create_storm_entry(storm.storm_bin, storm.name))
