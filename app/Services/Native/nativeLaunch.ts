import type { LaunchService } from '../LaunchService';

export function createNativeLaunch(): LaunchService {
  return {};
}
