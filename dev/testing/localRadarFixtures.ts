import type { RadarSite, SiteProduct, StormCells, ValueTile } from '@Types/localRadar';
import type { TimedCell } from '@Utils/LocalRadar/stormCells';

import { formatTestTime } from './alertFixtures';

function buildSite(id: string, name: string, [lat, lon]: [number, number]): RadarSite {
  return { id, name, lat, lon, status: 'operating', lastDataAt: null };
}

export const KEAX = buildSite('KEAX', 'Kansas City, MO', [38.81, -94.26]);
export const KTWX = buildSite('KTWX', 'Topeka, KS', [39, -96.23]);
export const KTLX = buildSite('KTLX', 'Oklahoma City, OK', [35.33, -97.28]);

export function buildSiteProduct(id: SiteProduct['id']): SiteProduct {
  const stops = [
    { value: -60, color: '#00FF00', category: 'rain' },
    { value: 60, color: '#FF0000', category: 'hail' },
  ];
  return {
    id,
    unit: 'mps',
    rangeKm: 300,
    tiltsDeg: id === 'echoTops' ? [] : [0.5, 0.9],
    layerIdTemplate: `{siteId}-${id}-{tiltIndex}`,
    stops,
    colorBlindLayerIdTemplate: id === 'velocity' ? '{siteId}-colorBlind-{tiltIndex}' : null,
    colorBlindStops: id === 'velocity' ? stops : null,
    rangeFoldedColor: null,
  };
}

/** By default 30 km west of Kansas City, 5 minutes old and moving toward it at 1 km a minute. */
export function buildCell(overrides: Partial<TimedCell> = {}): TimedCell {
  return {
    id: 'K4',
    lat: 39.1,
    lon: -94.926,
    volumeTime: formatTestTime(-5),
    isSignificant: true,
    motion: { towardDeg: 90, speedKt: 32 },
    track: [],
    hail: { probabilityPct: 100, sizeIn: 2.5, sizeBound: null },
    rotation: { strength: 'strong', rank: 9, position: null },
    hasTornadoSignature: false,
    maxDbz: 65,
    topFt: 44_000,
    isTopLowerBound: false,
    ...overrides,
  };
}

export function buildStormCells(cells: TimedCell[]): StormCells {
  const fetchedAt = new Date().toISOString();
  return {
    source: 'NOAA NEXRAD',
    fetchedAt,
    volumeTime: formatTestTime(-5),
    isComplete: true,
    cells,
  };
}

/** `levels` has the pixels of a square. Level 2 is -44, and level 3 is at least 30. */
export function buildValueTile(levels: number[]): ValueTile {
  return {
    size: Math.sqrt(levels.length),
    levels: btoa(levels.map((level) => String.fromCharCode(level % 256, level >> 8)).join('')),
    values: [null, null, -44, 30],
    rangeFoldedLevel: 1,
    firstLowerBoundLevel: 3,
    antenna: { lat: KEAX.lat, lon: KEAX.lon },
    elevationDeg: 0.5,
  };
}
