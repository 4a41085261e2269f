import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetService } from '../WidgetService';

export function createNativeWidget(): WidgetService {
  return {
    clearData: async () => {
      new ExtensionStorage('group.app.echotop').remove('snapshot');
      ExtensionStorage.reloadWidget();
    },
  };
}
