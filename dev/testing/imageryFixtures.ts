import type { FakeServices } from '@Dev/fakes/createFakeServices';
import type { FrameState, ImageryFrames, ImageryLayer } from '@Types/imagery';

import { formatTestTime } from './alertFixtures';

const CONUS = { west: -126, south: 24, east: -66, north: 50 };
const ALASKA = { west: -170, south: 55, east: -130, north: 66 };

function buildLayer(id: string, overrides: Partial<ImageryLayer> = {}): ImageryLayer {
  const { west, south, east, north } = overrides.bounds ?? CONUS;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return {
    id,
    kind: 'radar',
    product: 'reflectivity',
    sourceId: 'ncep',
    source: 'NOAA MRMS',
    attribution: 'NOAA National Weather Service',
    bounds: CONUS,
    coverage: [[ring]],
    legend: {
      unit: 'dbz',
      stops: [
        { color: '#30D65B', value: 20, category: null },
        { color: '#D00808', value: 50, category: null },
      ],
      snowStops: [],
    },
    maxDelayMinutes: 15,
    ...overrides,
  };
}

export const IMAGERY_LAYERS = [
  buildLayer('conus'),
  buildLayer('alaska', { bounds: ALASKA }),
  buildLayer('tops', { product: 'echoTops' }),
  buildLayer('iem', { sourceId: 'iem', source: 'Iowa Mesonet' }),
  buildLayer('lightning', { kind: 'lightning', product: 'lightningDensity', sourceId: 'nowcoast' }),
];

/** Twelve frames, five minutes apart. By default the newest is from 1:39 PM in Kansas City. */
export function buildFrames(layerId: string, newestOffsetMinutes = -2): ImageryFrames {
  const frames = Array.from({ length: 12 }, (_, index) => {
    const time = formatTestTime(newestOffsetMinutes - 5 * (11 - index));
    const tileUrlTemplate = `/tiles/${layerId}?time=${time}&index={z}/{x}/{y}`;
    return { id: time, time, tileUrlTemplate, isForecast: false };
  });
  return { source: 'NOAA MRMS', fetchedAt: new Date().toISOString(), frames, coverage: null };
}

/** `getState` receives the frame's index in the request, where 0 is the newest frame. */
export function stubReadiness(
  { http }: FakeServices,
  getState: (frameIndex: number) => FrameState,
  layerId = 'conus',
): void {
  http.stubRoute(`/imagery/layers/${layerId}/readiness`, (url) => ({
    frames: url.searchParams.getAll('frameId').map((id, index) => ({ id, state: getState(index) })),
  }));
}

/** Six observed and six forecast frames, ten minutes apart. */
export function buildPrecipitationFrames(analysisOffsetMinutes = -2): ImageryFrames {
  const frames = Array.from({ length: 12 }, (_, index) => {
    const time = formatTestTime(analysisOffsetMinutes + 10 * (index - 5));
    const tileUrlTemplate = `/tiles/precipitation?time=${time}&index={z}/{x}/{y}`;
    return { id: time, time, tileUrlTemplate, isForecast: index > 5 };
  });
  return { ...buildFrames('precipitation'), frames };
}

/** Adds the Precipitation layer to those of `stubImagery`. */
export function stubPrecipitationLayer(services: FakeServices): void {
  const stops = [0.1, 2.5, 12, 25, 100].map((value, index) => ({
    color: `#00000${index}`,
    value,
    category: null,
  }));
  const layer = buildLayer('precipitation', {
    product: 'precipitation',
    sourceId: 'mrms',
    legend: { unit: 'mmPerHour', stops, snowStops: stops },
  });
  services.http.stubRoute('/imagery/layers', () => ({ layers: [layer, ...IMAGERY_LAYERS] }));
  services.http.stubRoute('/imagery/layers/precipitation/frames', () => buildPrecipitationFrames());
  stubReadiness(services, () => 'ready', layer.id);
}

export function stubImagery(services: FakeServices): void {
  services.http.stubRoute('/imagery/layers', () => ({ layers: IMAGERY_LAYERS }));
  for (const { id } of IMAGERY_LAYERS) {
    services.http.stubRoute(`/imagery/layers/${id}/frames`, () => buildFrames(id));
    stubReadiness(services, () => 'ready', id);
  }
}
