import type { WidgetService } from '@Services/WidgetService';

export interface FakeWidget extends WidgetService {
  snapshotText: string | null;
}

export function createFakeWidget(): FakeWidget {
  const fake: FakeWidget = {
    snapshotText: null,
    clearData: async () => {
      fake.snapshotText = null;
    },
  };
  return fake;
}
