import type { paths } from '@Types/schema';

import { RESPONSE_SCHEMAS } from './responseSchemas.generated';

/** The route of each `QueryIdentity.resource` whose query has `maxPersistedCount`. */
const STORED_RESOURCE_PATHS: Record<string, keyof paths> = {
  aircraftReports: '/aviation/pireps',
  airQuality: '/air-quality',
  alerts: '/alerts',
  cyclones: '/outlooks/cyclones',
  forecast: '/forecast',
  imageryLayers: '/imagery/layers',
  metarHistory: '/aviation/history',
  observations: '/observations',
  outlookMap: '/outlooks/map',
  outlooks: '/outlooks',
  product: '/products/{productId}',
  productCatalog: '/products',
  resources: '/resources',
  route: '/aviation/route',
  runways: '/aviation/runways',
  station: '/aviation',
  stationAdvisories: '/aviation/hazards',
  stationSearch: '/aviation/stations',
};

export function getStoredResourceSchema(resource: string): (typeof RESPONSE_SCHEMAS)[string] {
  const schema = RESPONSE_SCHEMAS[STORED_RESOURCE_PATHS[resource] ?? ''];
  if (!schema) throw new Error(`STORED_RESOURCE_PATHS has no JSON route for resource ${resource}`);
  return schema;
}
