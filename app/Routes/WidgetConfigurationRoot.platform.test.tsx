import { render, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { installBackButton } from '@Dev/testing/backButton';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR } from '@Dev/testing/placeFixtures';
import { readStore, seedStore } from '@Dev/testing/seededServices';
import {
  buildWidgetInfo,
  createAndroidDevice,
  TRAVEL_WIDGET,
  WIDGET_SIZE,
} from '@Dev/testing/widgetDevice';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';
import { widgetsStore } from '@Stores/widgetsStore';

import { WidgetConfigurationRoot } from './WidgetConfigurationRoot';

const WIDGET_ID = 7;

async function renderConfiguration(device = createAndroidDevice()) {
  device.widget.installedWidgets = [{ ...WIDGET_SIZE, widgetId: WIDGET_ID, kind: 'daily' }];
  const setResult = jest.fn();
  await render(
    <WidgetConfigurationRoot
      services={device}
      widgetInfo={buildWidgetInfo(WIDGET_ID, 'daily')}
      setResult={setResult}
    />,
  );
  await advanceTime(0);
  return { device, setResult };
}

it('saves and draws the widget that the launcher has added', async () => {
  const { device, setResult } = await renderConfiguration();

  await pressControl(/Harbor/, 'radio');
  await pressControl('Save widget');

  expect(readStore(device, widgetsStore).configs).toEqual([
    { widgetId: WIDGET_ID, kind: 'daily', mode: 'fixed', placeId: HARBOR.id },
  ]);
  expect(device.getWidgetLabel(WIDGET_ID)).toContain('Harbor. 84°');
  expect(setResult.mock.calls).toEqual([['ok']]);
});

it('draws a forecast that arrives after the activity has closed', async () => {
  const { device } = await renderConfiguration();
  const latencyMs = 5000;
  device.http.stubRoute(
    '/forecast',
    () => new Promise((resolve) => setTimeout(() => resolve(buildForecast()), latencyMs)),
  );
  await pressControl(/Harbor/, 'radio');
  await pressControl('Save widget');
  await screen.unmount();

  await advanceTime(latencyMs);

  expect(device.getWidgetLabel(WIDGET_ID)).toContain('Harbor. 84°');
});

it('renders a notice that a new travel widget waits for its first update', async () => {
  const { device } = await renderConfiguration();

  await pressControl('Keep this widget updated as I travel', 'switch');
  expect(await screen.findByText(/^Example with the weather of Kansas City/)).toBeOnTheScreen();
  await pressControl('Save widget');

  expect(device.getWidgetLabel(WIDGET_ID)).toBe('Near you. Waiting for the first update');
});

it('cancels without saving on Back', async () => {
  const { device, setResult } = await renderConfiguration();

  await pressControl('Back');

  expect(setResult.mock.calls).toEqual([['cancel']]);
  expect(readStore(device, widgetsStore).configs).toEqual([]);
});

it('cancels a changed form only after a confirmation', async () => {
  const pressBack = installBackButton();
  const { setResult } = await renderConfiguration();
  await pressControl(/Harbor/, 'radio');

  await pressBack();
  expect(setResult).not.toHaveBeenCalled();

  await pressControl('Discard');
  expect(setResult.mock.calls).toEqual([['cancel']]);
});

it('ignores the options of a canceled pin request', async () => {
  const device = createAndroidDevice();
  seedStore(device, widgetsStore, {
    pendingOptions: { ...TRAVEL_WIDGET, kind: 'daily' },
    pendingExpiryMs: Date.now() + MINUTE_MS,
  });
  await renderConfiguration(device);

  await pressControl('Save widget');

  expect(readStore(device, widgetsStore)).toMatchObject({
    configs: [{ mode: 'fixed' }],
    pendingOptions: null,
  });
});

it('selects an added place and keeps the other choices', async () => {
  const device = createAndroidDevice();
  seedStore(device, settingsStore, { isFirstRunComplete: true });
  await renderConfiguration(device);
  await pressControl('Current', 'radio');
  await pressControl(/Harbor/, 'radio');

  await pressControl(/Add a place/);
  await pressControl('Use my location');
  await pressControl('Save widget');

  expect(readStore(device, widgetsStore).configs).toMatchObject([
    { kind: 'current', placeId: CURRENT_LOCATION_ID },
  ]);
});

it('opens the app to add a place before first run is complete', async () => {
  const { device } = await renderConfiguration();

  await pressControl(/Add a place/);

  expect(device.system.openedUrls).toEqual(['echotop://places']);
});
