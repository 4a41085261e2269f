import type { LocationService, PermissionStatus } from '@Services/LocationService';
import type { Position } from '@Types/place';

export interface FakeLocation extends LocationService {
  permission: PermissionStatus;
  /** The status that the next permission request resolves to. */
  promptResult: PermissionStatus;
  backgroundPermission: PermissionStatus;
  backgroundPromptResult: PermissionStatus;
  position: Position | null;
}

export function createFakeLocation(): FakeLocation {
  const fake: FakeLocation = {
    permission: 'undetermined',
    promptResult: 'granted',
    backgroundPermission: 'undetermined',
    backgroundPromptResult: 'granted',
    // Kansas City, where the fake providers always report a storm.
    position: { lat: 39.0997, lon: -94.5786, accuracyM: 30 },
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return fake.permission;
    },
    getBackgroundPermission: async () =>
      fake.permission === 'granted' ? fake.backgroundPermission : fake.permission,
    requestBackgroundPermission: async () => {
      const canPrompt = (await fake.requestPermission()) === 'granted';
      if (canPrompt && fake.backgroundPermission === 'undetermined') {
        fake.backgroundPermission = fake.backgroundPromptResult;
      }
      return fake.getBackgroundPermission();
    },
    getPosition: async () => (fake.permission === 'granted' ? fake.position : null),
  };
  return fake;
}
