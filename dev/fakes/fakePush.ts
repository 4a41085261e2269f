import type { PushService } from '@Services/PushService';

export function createFakePush(log: (message: string) => void = console.info): PushService {
  return {
    schedule: async (id, at, text) => log(`schedule id=${id} at=${at.toISOString()} text=${text}`),
    cancel: async (id) => log(`cancel id=${id}`),
  };
}
