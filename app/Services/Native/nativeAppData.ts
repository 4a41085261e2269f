import type { AppDataService } from '../AppDataService';

export function createNativeAppData(): AppDataService {
  return {};
}
