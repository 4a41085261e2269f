import { act, screen } from '@testing-library/react-native';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, readStore, seedStore } from '@Dev/testing/seededServices';
import {
  createAndroidDevice,
  FIXED_WIDGET,
  TRAVEL_WIDGET,
  WIDGET_SIZE,
} from '@Dev/testing/widgetDevice';
import { PlaceSearch } from '@Screens/PlaceSearch/PlaceSearch';
import { Widgets } from '@Screens/Widgets/Widgets';
import { CURRENT_LOCATION_ID, placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';
import { widgetsStore } from '@Stores/widgetsStore';
import { useWidgetSync } from '@Widgets/hooks/useWidgetSync';

import { WidgetSetup } from './WidgetSetup';

const TRAVEL_TOGGLE = 'Keep this widget updated as I travel';

const readConfigs = (services) => readStore(services, widgetsStore).configs;

function createIosDevice(...widgets) {
  const services = createSeededServices([KANSAS_CITY, HARBOR]);
  const configs = widgets.map((options, index) => ({ ...options, widgetId: index + 1 }));
  seedStore(services, widgetsStore, { configs });
  return services;
}

function WidgetsWithSync(props) {
  useWidgetSync();
  return <Widgets {...props} />;
}

async function openWidgets(device) {
  seedStore(device, settingsStore, { disclaimerAccepted: true, isFirstRunComplete: true });
  await renderScreen({ Widgets: WidgetsWithSync, WidgetSetup, PlaceSearch }, { services: device });
  await advanceTime(1000);
  return device;
}

it('saves a fixed widget into the snapshot without asking for location', async () => {
  const device = await openWidgets(createIosDevice());

  await pressControl('New widget');
  await pressControl('Daily', 'radio');
  await pressControl(/Harbor/, 'radio');
  await pressControl('Save widget');

  expect(await screen.findByText('Daily · Harbor')).toBeOnTheScreen();
  expect(JSON.parse(device.widget.snapshotText).configs).toMatchObject([
    { kind: 'daily', mode: 'fixed', placeId: HARBOR.id },
  ]);
  expect(device.location.permission).toBe('undetermined');
});

it('asks for location only after the explanation', async () => {
  const { location } = await openWidgets(createIosDevice());
  const getPosition = jest.spyOn(location, 'getPosition');
  await pressControl('New widget');

  await pressControl(TRAVEL_TOGGLE, 'switch');
  expect(await screen.findByText(/Only that point is sent/)).toBeOnTheScreen();
  expect(location.permission).toBe('undetermined');

  await pressControl('Continue');
  expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  expect(getPosition).not.toHaveBeenCalled();
});

it('shows the warning of the example place in a travel preview', async () => {
  const device = createIosDevice();
  device.location.permission = 'granted';
  device.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert()]));
  await openWidgets(device);
  await pressControl('New widget');

  await pressControl(TRAVEL_TOGGLE, 'switch');

  expect(await screen.findByLabelText(/^Near you. Severe Thunderstorm Warning/)).toBeOnTheScreen();
});

it('shows the warning that the iOS travel extension stored', async () => {
  const device = createIosDevice(TRAVEL_WIDGET);
  device.location.permission = 'granted';
  device.widget.travelResponses.alerts = buildAlertsResponse([buildAlert()]);

  await openWidgets(device);

  expect(screen.getByText('Severe Thunderstorm Warning')).toBeOnTheScreen();
});

it('credits the alerts of a widget when the selected place is outside alert coverage', async () => {
  const device = createIosDevice({ ...FIXED_WIDGET, placeId: HARBOR.id });
  device.http.stubRoute('/alerts', ({ searchParams }) =>
    buildAlertsResponse([], { isInCoverageArea: searchParams.get('grid') === '42.1,-124.3' }),
  );

  await openWidgets(device);

  expect(await screen.findByText(/National Weather Service/)).toBeOnTheScreen();
});

it('never asks for Always on iOS', async () => {
  const { location } = await openWidgets(createIosDevice());
  await pressControl('New widget');

  await pressControl(TRAVEL_TOGGLE, 'switch');
  await pressControl('Continue');

  expect(location).toMatchObject({ permission: 'granted', backgroundPermission: 'undetermined' });
});

it('selects an added place for an existing widget', async () => {
  const device = await openWidgets(createIosDevice(FIXED_WIDGET));
  await pressControl(/Hourly · Kansas City/);

  await pressControl(/Add a place/);
  await pressControl('Use my location');
  await pressControl('Save widget');

  expect(readConfigs(device)).toMatchObject([{ placeId: CURRENT_LOCATION_ID }]);
});

it('keeps the place when the search is canceled', async () => {
  const device = createIosDevice(FIXED_WIDGET);
  seedStore(device, placesStore, { selectedId: HARBOR.id });
  await openWidgets(device);
  await pressControl(/Hourly · Kansas City/);

  await pressControl(/Add a place/);
  await pressControl('Back');

  expect(screen.getByRole('radio', { name: /Kansas City/ })).toBeChecked();
});

it('asks before Back discards a change', async () => {
  await openWidgets(createIosDevice(FIXED_WIDGET));
  await pressControl(/Hourly · Kansas City/);
  await pressControl('Daily', 'radio');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves travel mode off after Not now', async () => {
  await openWidgets(createIosDevice());
  await pressControl('New widget');

  await pressControl(TRAVEL_TOGGLE, 'switch');
  await pressControl('Not now');

  expect(await screen.findByRole('switch', { name: TRAVEL_TOGGLE })).not.toBeChecked();
});

it('erases the travel files on a switch to a fixed place', async () => {
  const { widget } = await openWidgets(createIosDevice(TRAVEL_WIDGET));
  expect(widget.retainedFileNames).toContain('travel-state.json');

  await pressControl(/Hourly · Near you/);
  await pressControl(TRAVEL_TOGGLE, 'switch');
  await pressControl('Save widget');

  expect(widget.retainedFileNames).toEqual([
    'forecast_39.1_-94.6_300.json',
    'alerts_39.1_-94.6.json',
  ]);
});

it('titles an iOS travel preview Last location after a failed refresh', async () => {
  const device = createIosDevice(TRAVEL_WIDGET);
  device.location.permission = 'granted';
  device.widget.travelResponses = { forecast: buildForecast(), isOutdated: true };

  await openWidgets(device);

  expect(screen.getByRole('img', { name: /^Last location/ })).toBeOnTheScreen();
});

it('lists a widget that needs setup first', async () => {
  await openWidgets(createIosDevice(FIXED_WIDGET, TRAVEL_WIDGET));

  expect(screen.getAllByTestId('widget-preview')[0]).toHaveAccessibleName(/Location off/);
});

it('renders the place options after a tap on a Location off preview', async () => {
  const device = await openWidgets(createIosDevice(TRAVEL_WIDGET));

  await pressControl(/Location off – tap to choose a place/, 'img');
  await pressControl(/Harbor/, 'radio');
  await pressControl('Save widget');

  expect(readConfigs(device)).toMatchObject([{ mode: 'fixed', placeId: HARBOR.id }]);
});

it('renders the delay of the first travel update on Android', async () => {
  await openWidgets(createAndroidDevice());
  await pressControl('New widget');

  await pressControl(TRAVEL_TOGGLE, 'switch');

  expect(await screen.findByText(/The first update can take 30 minutes/)).toBeOnTheScreen();
});

it('restores a deleted iOS widget with Undo', async () => {
  const device = await openWidgets(createIosDevice(FIXED_WIDGET));
  await pressControl(/Hourly · Kansas City/);

  await pressControl('Delete widget');
  expect(readConfigs(device)).toEqual([]);

  await pressControl('Undo');
  expect(readConfigs(device)).toEqual([{ ...FIXED_WIDGET, widgetId: 1 }]);
});

it('requires another place for a widget whose place was deleted', async () => {
  await openWidgets(createIosDevice({ ...FIXED_WIDGET, placeId: 'deleted' }));

  await pressControl(/Needs a place/);

  expect(screen.getByRole('button', { name: 'Save widget' })).toBeDisabled();
});

it('stays open with a message when the save fails', async () => {
  const { storage } = await openWidgets(createIosDevice());
  await pressControl('New widget');
  storage.userData.setItem = () => {
    throw new Error('Storage is full');
  };

  await pressControl('Save widget');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Widget setup')).toBeOnTheScreen();
});

it('acceptance 8: a travel widget added after a refusal shows Location off', async () => {
  const device = createAndroidDevice();
  Object.assign(device.location, {
    backgroundPermission: 'undetermined',
    backgroundPromptResult: 'denied',
  });
  const getPosition = jest.spyOn(device.location, 'getPosition');
  await openWidgets(device);

  await pressControl('New widget');
  await pressControl(TRAVEL_TOGGLE, 'switch');
  await pressControl('Continue');
  await pressControl('Add to home screen');
  await act(() => device.runTask('WIDGET_UPDATE'));

  expect(device.getWidgetLabel()).toContain('Location off – tap to choose a place');
  expect(getPosition).not.toHaveBeenCalled();
  expect(device.http.requests.map(({ url }) => url).join()).not.toContain('40.7');
});

it('explains the next step when the launcher cannot pin a widget', async () => {
  const { widget } = await openWidgets(createAndroidDevice());
  widget.isPinSupported = false;

  await pressControl('New widget');
  await pressControl('Add to home screen');

  expect(await screen.findByText(/Now add the widget from your home screen/)).toBeOnTheScreen();
});

it('keeps the changes that the Android task makes while the form is open', async () => {
  const device = await openWidgets(createAndroidDevice(FIXED_WIDGET, TRAVEL_WIDGET));
  await pressControl(/Hourly · Kansas City/);
  device.widget.installedWidgets[1] = { ...WIDGET_SIZE, widgetId: 3, kind: 'daily' };
  const pendingOptions = { ...TRAVEL_WIDGET, kind: 'daily' };
  await act(() => seedStore(device, widgetsStore, { pendingOptions, pendingExpiryMs: null }));
  await act(() => device.runTask('WIDGET_ADDED', 3));

  await pressControl(/Harbor/, 'radio');
  await pressControl('Save widget');

  expect(readConfigs(device)).toMatchObject([
    { widgetId: 1, placeId: HARBOR.id },
    { widgetId: 3, mode: 'travel' },
  ]);
  expect(await screen.findByText('Daily · Near you')).toBeOnTheScreen();
});
