import { MINUTE_MS } from '@Constants/durations';
import type { Alert, CellAlert, CellAlerts } from '@Types/alert';
import type { MapBounds } from '@Types/map';

import { TEST_TIME } from './testTime';

export function formatTestTime(offsetMinutes: number): string {
  return new Date(TEST_TIME + offsetMinutes * MINUTE_MS).toISOString();
}

export function buildRectangle({
  west,
  south,
  east,
  north,
}: MapBounds): NonNullable<Alert['polygon']> {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

/** By default, a warning that includes Kansas City and expires at 2:41 PM there. */
export function buildAlert({
  polygon = buildRectangle({ west: -95, south: 38.9, east: -94.3, north: 39.4 }),
  ...overrides
}: Partial<CellAlert> = {}): CellAlert {
  return {
    id: 'warning',
    replacedIds: [],
    event: 'Severe Thunderstorm Warning',
    severity: 'Severe',
    isImmediate: true,
    headline: 'Damaging wind is approaching',
    subject: null,
    description: 'A line of storms is\nmoving east.\n\nHAZARD...70 mph gusts.',
    instruction: 'Go indoors now.',
    areaDescription: 'Clay, MO; Jackson, MO',
    issuer: 'NWS Pleasant Hill MO',
    effective: formatTestTime(-15),
    onset: formatTestTime(-10),
    expires: formatTestTime(60),
    isUntilFurtherNotice: false,
    damageThreat: null,
    tornadoDetection: null,
    hailSizeIn: null,
    windGustKt: null,
    motion: null,
    polygon,
    localArea: polygon && { polygon, toleranceM: 0, isPartial: false },
    ...overrides,
  };
}

/** A current response of `/alerts` or `/alerts/map`. */
export function buildAlertsResponse(
  alerts: CellAlert[] = [],
  overrides: Partial<CellAlerts> = {},
): CellAlerts {
  return {
    source: 'National Weather Service',
    fetchedAt: new Date().toISOString(),
    isComplete: true,
    isInCoverageArea: true,
    alerts,
    ...overrides,
  };
}
