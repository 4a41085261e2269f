import type { AppDataService } from '@Services/AppDataService';

export type FakeAppData = AppDataService;

export function createFakeAppData(): FakeAppData {
  return {};
}
