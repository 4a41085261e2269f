import type { WidgetService } from '../WidgetService';

export function createNativeWidget(): WidgetService {
  return {};
}
