import type { MapService } from '../MapService';

export function createNativeMap(): MapService {
  return {};
}
