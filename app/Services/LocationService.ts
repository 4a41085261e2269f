import type { Position } from '@Types/place';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission: () => Promise<PermissionStatus>;
  /** Asks for foreground access. Approximate location counts as granted. */
  requestPermission: () => Promise<PermissionStatus>;
  getBackgroundPermission: () => Promise<PermissionStatus>;
  /** Asks for foreground access first, which both systems require. */
  requestBackgroundPermission: () => Promise<PermissionStatus>;
  /** Never prompts. Resolves to null when no position is available. */
  getPosition: () => Promise<Position | null>;
}
