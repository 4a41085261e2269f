/** Runs index.tsx with the real widget library and adapter. Only the native modules are faked. */

import { AppRegistry, NativeModules, Platform } from 'react-native';

import { buildWidgetInfo, createAndroidDevice, TRAVEL_WIDGET } from '@Dev/testing/widgetDevice';

const mockDevice = createAndroidDevice({ ...TRAVEL_WIDGET, kind: 'daily' });
const mockLoadModule = jest.fn();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@Services/Native/nativeHttp', () => ({ createNativeHttp: () => mockDevice.http }));
jest.mock('@Services/Native/nativeLocation', () => ({
  createNativeLocation: () => mockDevice.location,
}));
jest.mock('@Services/Native/nativeStorage', () => ({
  createNativeStorage: () => mockDevice.storage,
}));
jest.mock('@Services/Native/nativeSystem', () => ({ createNativeSystem: () => mockDevice.system }));
jest.mock('@Services/Native/createNativeServices', () => mockLoadModule('createNativeServices'));
jest.mock('@Routes/Routes', () => mockLoadModule('Routes'));
jest.mock('@Components/Layout/Screen', () => mockLoadModule('Screen'));

const widgetInfo = buildWidgetInfo(1, 'daily');
const drawWidgetById = jest.fn();
let runHeadlessTask;

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async (name) => (name === widgetInfo.widgetName ? [widgetInfo] : []),
  };
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('../../index');
  runHeadlessTask = registerHeadlessTask.mock.calls[0][1]();
});

function listTexts({ props, children = [] }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

it('passes a labelled, clickable view tree to the native module', async () => {
  await runHeadlessTask({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });

  const [{ light: tree }, widgetName, widgetId] = drawWidgetById.mock.lastCall;
  expect([widgetName, widgetId]).toEqual(['DailyForecast', 1]);
  expect(tree.props).toMatchObject({
    accessibilityLabel: expect.stringContaining('Near you. 84°'),
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'echotop://forecast?placeId=current-location' },
  });
  expect(listTexts(tree)).toEqual(expect.arrayContaining(['Today', 'Sat', 'Updated 1:41\u00a0PM']));
});

it('loads no route, screen or unused service', async () => {
  await runHeadlessTask({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });

  expect(mockLoadModule).not.toHaveBeenCalled();
});
