import type { MapService } from '@Services/MapService';

export type FakeMap = MapService;

export function createFakeMap(): FakeMap {
  return {};
}
