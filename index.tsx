import { registerRootComponent } from 'expo';
import { lazy, type ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  type WidgetConfigurationScreenProps,
} from 'react-native-android-widget';

import { createNativeHttp } from '@Services/Native/nativeHttp';
import { createNativeLocation } from '@Services/Native/nativeLocation';
import { createNativeStorage } from '@Services/Native/nativeStorage';
import { createNativeSystem } from '@Services/Native/nativeSystem';
import { createNativeWidget } from '@Services/Native/nativeWidget';
import type { Services } from '@Services/Services';
import { createWidgetTaskHandler } from '@Widgets/widgetTaskHandler';

// `getStore` shares its instances per storage, so the widget task notifies the app's subscribers.
const storage = createNativeStorage();

// Android also runs this file for each widget update while the app is closed. The screens and the
// other services are imported lazily, so that only an activity evaluates them.
let appServices: Services | undefined;

async function loadServices(): Promise<Services> {
  const { createNativeServices } = await import('@Services/Native/createNativeServices');
  appServices ??= createNativeServices(storage);
  return appServices;
}

const LazyApp = lazy(async () => {
  const [{ App }, services] = await Promise.all([import('./App'), loadServices()]);
  return { default: (): ReactNode => <App services={services} /> };
});

const LazyWidgetConfiguration = lazy(async () => {
  const { WidgetConfigurationRoot } = await import('@Routes/WidgetConfigurationRoot');
  const services = await loadServices();
  return {
    default: (props: WidgetConfigurationScreenProps): ReactNode => (
      <WidgetConfigurationRoot {...props} services={services} />
    ),
  };
});

// No Suspense boundary: React keeps a committed fallback for 300 ms, which would delay each start.
registerRootComponent(() => <LazyApp />);

if (Platform.OS === 'android') {
  registerWidgetConfigurationScreen((props) => <LazyWidgetConfiguration {...props} />);
  registerWidgetTaskHandler(
    createWidgetTaskHandler({
      clock: { getTime: () => Date.now() },
      http: createNativeHttp(),
      location: createNativeLocation(),
      storage,
      system: createNativeSystem(),
      widget: createNativeWidget(),
    }),
  );
}
