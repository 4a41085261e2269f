import { Platform } from 'react-native';

import type { WidgetService } from '../WidgetService';
import { createAndroidWidget } from './nativeAndroidWidget';
import { createIosWidget } from './nativeIosWidget';

export function createNativeWidget(): WidgetService {
  return Platform.OS === 'android' ? createAndroidWidget() : createIosWidget();
}
