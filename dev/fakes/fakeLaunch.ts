import type { LaunchService, QuickAction } from '@Services/LaunchService';

export interface FakeLaunch extends LaunchService {
  initialUrl: string | null;
  quickActions: QuickAction[];
  openLink: (url: string) => void;
}

export function createFakeLaunch(): FakeLaunch {
  const listeners = new Set<(url: string) => void>();
  const fake: FakeLaunch = {
    initialUrl: null,
    quickActions: [],
    openLink: (url) => listeners.forEach((listener) => listener(url)),
    setQuickActions: (actions) => void (fake.quickActions = actions),
    subscribeToLinks: (listener) => {
      listeners.add(listener);
      if (fake.initialUrl) listener(fake.initialUrl);
      return () => void listeners.delete(listener);
    },
  };
  return fake;
}
