import type { LaunchService } from '@Services/LaunchService';

export type FakeLaunch = LaunchService;

export function createFakeLaunch(): FakeLaunch {
  return {};
}
