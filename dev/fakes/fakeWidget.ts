import type { WidgetService } from '@Services/WidgetService';

export type FakeWidget = WidgetService;

export function createFakeWidget(): FakeWidget {
  return {};
}
