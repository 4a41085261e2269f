import { MINUTE_MS } from '@Constants/durations';
import { readStore } from '@Dev/testing/seededServices';
import { createAndroidDevice, TRAVEL_WIDGET, WIDGET_SIZE } from '@Dev/testing/widgetDevice';
import { widgetsStore } from '@Stores/widgetsStore';

import { pinWidget } from './pinWidget';

async function requestTravelWidget({ isPinSupported = true } = {}) {
  const device = createAndroidDevice();
  device.widget.requestPin = async () => isPinSupported;
  await pinWidget(device, TRAVEL_WIDGET);
  device.system.setForeground(false);
  return device;
}

async function installWidget(device) {
  device.widget.installedWidgets.push({ ...WIDGET_SIZE, widgetId: 1, kind: TRAVEL_WIDGET.kind });
  await device.runTask('WIDGET_ADDED');
  return readStore(device, widgetsStore).configs[0];
}

it('applies the options after a confirmed prompt', async () => {
  const device = await requestTravelWidget();

  device.system.setForeground(true);

  expect(await installWidget(device)).toMatchObject(TRAVEL_WIDGET);
});

it('discards the options after a canceled prompt', async () => {
  const device = await requestTravelWidget();

  device.system.setForeground(true);
  jest.advanceTimersByTime(4000);

  expect((await installWidget(device)).mode).toBe('fixed');
});

it('discards the options after the timeout if the app does not resume', async () => {
  const device = await requestTravelWidget();

  jest.advanceTimersByTime(3 * MINUTE_MS);

  expect((await installWidget(device)).mode).toBe('fixed');
});

it('keeps the options if the launcher has no prompt', async () => {
  const device = await requestTravelWidget({ isPinSupported: false });

  jest.advanceTimersByTime(3 * MINUTE_MS);

  expect(await installWidget(device)).toMatchObject(TRAVEL_WIDGET);
});
