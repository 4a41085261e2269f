/** Runs index.tsx with the real adapters and libraries. Only the native modules are faked. */

import { AppRegistry, NativeModules, Platform } from 'react-native';

import { MINUTE_MS } from '@Constants/durations';
import { buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { nativeLocation } from '@Dev/testing/nativeExpoModules';
import { resetMmkv } from '@Dev/testing/nativeMmkv';
import { buildWidgetInfo, TRAVEL_WIDGET } from '@Dev/testing/widgetDevice';
import { createNativeStorage } from '@Services/Native/nativeStorage';
import { getStore } from '@Stores/Core/store';
import { widgetsStore } from '@Stores/widgetsStore';

const mockLoadModule = jest.fn();

jest.mock('expo', () => jest.requireActual('@Dev/testing/nativeExpoModules').createExpoMock());
jest.mock('react-native-nitro-modules', () => jest.requireActual('@Dev/testing/nativeMmkv'));
jest.mock('@Services/Native/createNativeServices', () => mockLoadModule('createNativeServices'));
jest.mock('@Routes/Routes', () => mockLoadModule('Routes'));
jest.mock('@Components/Layout/Screen', () => mockLoadModule('Screen'));

const widgetInfo = buildWidgetInfo(1, 'daily');
const drawWidgetById = jest.fn();
const fetchResponse = jest.fn(async ({ url }) => {
  const body = url.includes('/alerts') ? buildAlertsResponse() : buildForecast();
  return new Response(JSON.stringify(body));
});
let runHeadlessTask;
let updateCount = 0;

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
  globalThis.fetch = fetchResponse;
  resetMmkv();
  NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async (name) => (name === widgetInfo.widgetName ? [widgetInfo] : []),
  };
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('../../index');
  runHeadlessTask = registerHeadlessTask.mock.calls[0][1]();
});

beforeEach(() => {
  fetchResponse.mockClear();
  nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  resetMmkv();
  const configs = [{ ...TRAVEL_WIDGET, kind: 'daily', widgetId: 1 }];
  getStore(createNativeStorage(), widgetsStore).setState({ configs });
});

/** The tests share one task handler, which coalesces the updates of one minute. */
async function runScheduledUpdate() {
  jest.advanceTimersByTime(updateCount * MINUTE_MS);
  updateCount += 1;
  await runHeadlessTask({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
}

function listTexts({ props, children = [] }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

it('passes a labelled, clickable view tree to the native module', async () => {
  await runScheduledUpdate();

  const [{ light: tree }, widgetName, widgetId] = drawWidgetById.mock.lastCall;
  expect([widgetName, widgetId]).toEqual(['DailyForecast', 1]);
  expect(tree.props).toMatchObject({
    accessibilityLabel: expect.stringContaining('Near you. 84°'),
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'echotop://forecast?placeId=current-location' },
  });
  expect(listTexts(tree)).toEqual(expect.arrayContaining(['Today', 'Sat', 'Updated 1:41\u00a0PM']));
});

it('requests the grid point of the position', async () => {
  await runScheduledUpdate();

  const urls = fetchResponse.mock.calls.map(([{ url }]) => new URL(url));
  expect(urls.map(({ searchParams }) => searchParams.get('grid'))).toEqual([
    '40.7,-74.0',
    '40.7,-74.0',
  ]);
});

it('draws Location off with only foreground access', async () => {
  nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await runScheduledUpdate();

  const [{ light: tree }] = drawWidgetById.mock.lastCall;
  expect(tree.props.accessibilityLabel).toContain('Location off');
});

it('loads no route, screen or unused service', async () => {
  await runScheduledUpdate();

  expect(mockLoadModule).not.toHaveBeenCalled();
});
