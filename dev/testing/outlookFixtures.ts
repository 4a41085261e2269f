import { HOUR_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';
import type { Cyclone, HazardOutlook, OutlookDay, RiskArea } from '@Types/outlook';

import { buildRectangle } from './alertFixtures';

/** An area that includes Kansas City. */
export function buildArea(measure: RiskArea['measure'], value: number): RiskArea {
  return {
    measure,
    value,
    polygon: buildRectangle({ west: -97, south: 37, east: -92, north: 41 }),
  };
}

export function buildDay(overrides: Partial<OutlookDay> = {}): OutlookDay {
  return {
    date: '2027-05-14',
    dayNumber: 1,
    issuedAt: '2027-05-14T16:25:00Z',
    validFrom: '2027-05-14T16:30:00Z',
    validTo: '2027-05-15T12:00:00Z',
    layers: [
      { kind: 'category', areas: [buildArea('level', 3)] },
      { kind: 'wind', areas: [buildArea('probabilityPct', 30)] },
      { kind: 'hail', areas: [buildArea('intensity', 1), buildArea('probabilityPct', 15)] },
      { kind: 'tornado', areas: [] },
    ],
    ...overrides,
  };
}

export function buildOutlook(days = [buildDay()]): HazardOutlook {
  return {
    source: 'Storm Prediction Center',
    fetchedAt: new Date().toISOString(),
    hazard: 'severe',
    days,
  };
}

function parsePositions(text: string): number[][] {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

/** A hurricane that passes east of Miami in two days. */
export function buildCyclonesResponse(overrides: Partial<Cyclone> = {}): ApiSchemas['Cyclones'] {
  const hourStart = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const formatHour = (offset: number): string =>
    new Date(hourStart + offset * HOUR_MS).toISOString();
  const positions = parsePositions('-74,22.5 -77,24 -79.2,26 -79.8,28.8 -78.5,31.5');
  const cone =
    '-74,22.3 -77.5,23.2 -80.7,25.3 -82,29 -80.8,33 -78,34 -75.8,31.8 -77.6,26.6 -74,22.3';
  const cyclone: Cyclone = {
    id: 'al012027',
    name: 'Hurricane Ana',
    advisoryNumber: '12',
    issuedAt: formatHour(0),
    expiresAt: formatHour(9),
    track: positions.map(([lon = 0, lat = 0], index) => ({
      time: formatHour(24 * index),
      lat,
      lon,
      windKt: 100 - 10 * index,
      stage: index < 4 ? 'Hurricane' : 'Tropical Storm',
    })),
    cone: { type: 'Polygon', coordinates: [parsePositions(cone)] },
    coastalAlerts: [
      { kind: 'hurricaneWarning', line: parsePositions('-80.3,25.3 -80.05,26.7 -80.55,28.4') },
      { kind: 'tropicalStormWatch', line: parsePositions('-80.55,28.4 -81.3,29.9 -81.45,30.7') },
    ],
    ...overrides,
  };
  return {
    source: 'National Hurricane Center',
    fetchedAt: new Date().toISOString(),
    cyclones: [cyclone],
  };
}
