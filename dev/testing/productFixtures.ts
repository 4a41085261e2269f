import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type { FakeServices } from '@Dev/fakes/createFakeServices';
import type { PlaceRecord } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';
import type { ApiSchemas } from '@Types/api';
import type { Product, ProductSummary, ProductText } from '@Types/product';

import { pressControl } from './interactions';
import { createSeededServices, seedStore } from './seededServices';

const formatFromNow = (offsetMs: number): string => new Date(Date.now() + offsetMs).toISOString();

function buildSummary(id: string, overrides: Partial<ProductSummary>): ProductSummary {
  const defaults = { title: id, description: 'Description', source: 'NOAA center', series: [] };
  return { id, kind: 'text', isLocal: false, ...defaults, ...overrides };
}

const TOPICS: ApiSchemas['ProductTopic'][] = [
  {
    id: 'storm-outlooks',
    title: 'Storm outlooks',
    description: 'Hail, wind, tornadoes',
    mapLayer: 'severe',
    products: [
      buildSummary('local', { title: 'Local discussion', isLocal: true }),
      buildSummary('day1', {
        title: 'Storm risk',
        kind: 'image',
        series: [1, 2].map((day) => ({ id: `day${day}`, label: `Day ${day}` })),
      }),
    ],
  },
  {
    id: 'unknown-to-the-app',
    title: 'Measurements',
    description: 'Storms and space weather',
    mapLayer: null,
    products: [buildSummary('data', { title: 'Latest data', kind: 'storms' })],
  },
];

export const PRODUCT_TEXT: ProductText = {
  byline: 'Area Forecast Discussion',
  lead: 'Storms arrive this evening.',
  sections: [
    {
      title: 'Today',
      blocks: [{ kind: 'paragraph', text: 'Storms <b>likely</b>.', validity: null }],
    },
    {
      title: 'Flying weather',
      blocks: [{ kind: 'bullet', text: 'IFR in storms.', validity: null }],
    },
  ],
  original: 'FXUS63 KEAX 141820',
};

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'local',
    title: 'Local discussion',
    source: 'NOAA center',
    status: 'issued',
    fetchedAt: formatFromNow(0),
    issuedAt: formatFromNow(-21 * MINUTE_MS),
    overdueAt: formatFromNow(15 * HOUR_MS),
    text: null,
    image: null,
    storms: null,
    kpIndex: null,
    scales: null,
    ...overrides,
  };
}

/** Stubs the product routes with one local text product and a series of two images. */
export function createProductServices(places?: PlaceRecord[]): FakeServices {
  const services = createSeededServices(places);
  seedStore(services, settingsStore, { tabOrder: ['Products', 'Dashboard', 'Forecast', 'Places'] });
  const { stubRoute } = services.http;
  stubRoute('/products', () => ({ source: 'NOAA', fetchedAt: formatFromNow(0), topics: TOPICS }));
  stubRoute('/products/local', () => buildProduct({ text: PRODUCT_TEXT }));
  for (const id of ['day1', 'day2']) {
    const path = `/products/${id}/image`;
    const image = { path, thumbnailPath: path, width: 800, height: 600 };
    stubRoute(`/products/${id}`, () => buildProduct({ id, image }));
  }
  return services;
}

export async function openTopic(title = 'Storm outlooks'): Promise<void> {
  await pressControl(new RegExp(title));
}
