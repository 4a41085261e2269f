import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildAlert, buildAlertsResponse, formatTestTime } from '@Dev/testing/alertFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { CURRENT_LOCATION_ID, placesStore } from '@Stores/placesStore';

import { AlertDetail } from './AlertDetail';

const MOTION = {
  time: formatTestTime(0),
  towardDeg: 90,
  speedKt: 30,
  positions: [{ lat: 39.1, lon: -94.9 }],
};

async function openAlertDetail(alert = buildAlert()) {
  const services = createSeededServices([KANSAS_CITY, HARBOR]);
  services.http.stubRoute('/alerts', () => buildAlertsResponse([alert]));
  return renderScreen({ AlertDetail }, { services, params: { alertId: alert.id } });
}

async function switchToHarbor(services, mapAlerts) {
  services.http.stubRoute('/alerts', () => buildAlertsResponse());
  services.http.stubRoute('/alerts/map', () => buildAlertsResponse(mapAlerts));
  await act(async () => seedStore(services, placesStore, { selectedId: HARBOR.id }));
  await advanceTime(MINUTE_MS);
}

it('shows the text, times, issuer and area of an alert', async () => {
  const { map } = await openAlertDetail();

  expect(screen.getByText('Damaging wind is approaching')).toBeOnTheScreen();
  expect(screen.getByText('70 mph gusts.')).toBeOnTheScreen();
  expect(screen.getByText('Go indoors now.')).toBeOnTheScreen();
  expect(screen.getByText('Severe · NWS Pleasant Hill MO')).toBeOnTheScreen();
  expect(screen.getByLabelText('Effective, 1:26 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Begins, 1:31 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expires, 2:41 PM')).toBeOnTheScreen();
  expect(map.getLatestMap().lines[0].points[0]).toEqual({ lat: 38.9, lon: -95 });
});

it('renders the place whose time zone applies', async () => {
  await openAlertDetail();

  expect(screen.getByText('Local time for Kansas City')).toBeOnTheScreen();
});

it('omits the time zone line for the current location', async () => {
  const alert = buildAlert();
  const record = { ...KANSAS_CITY, id: CURRENT_LOCATION_ID, coordinates: null };
  const services = createSeededServices([record]);
  services.location.permission = 'granted';
  services.http.stubRoute('/alerts', () => buildAlertsResponse([alert]));
  await renderApp(services);

  await pressControl(/Severe Thunderstorm Warning/);

  expect(await screen.findByLabelText('Expires, 2:41 PM')).toBeOnTheScreen();
  expect(screen.queryByText(/^Local time for/)).toBeNull();
});

it('shows the threats, the motion and an arrival estimate', async () => {
  await openAlertDetail(buildAlert({ windGustKt: 60.8, hailSizeIn: 1.75, motion: MOTION }));

  expect(screen.getByLabelText('Wind, 70 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hail, 1.75 in')).toBeOnTheScreen();
  expect(screen.getByLabelText('Moving, E 35 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Here (estimate), About 2:10 PM')).toBeOnTheScreen();
});

it('draws the track from the position of the storm', async () => {
  const { map } = await openAlertDetail(buildAlert({ motion: MOTION }));

  expect(map.getLatestMap().lines.at(-1).points.at(-1)).toEqual({
    lat: expect.closeTo(39.1),
    lon: expect.closeTo(-94.47),
  });
});

it('omits a generated headline and an onset that equals the effective time', async () => {
  const headline = 'Severe Thunderstorm Warning issued May 14 at 1:26PM CDT by NWS';

  await openAlertDetail(buildAlert({ headline, onset: buildAlert().effective }));

  expect(screen.queryByText(/issued May 14|Begins/)).toBeNull();
});

it('opens the radar from the area map', async () => {
  await openAlertDetail();

  await pressControl(/^Map of the affected area.*Open the radar map/);

  expect(getRequestedRoute()).toEqual({ name: 'Radar', params: { layerKind: 'radar' } });
});

it('shows an alert that has only the required fields', async () => {
  const emptyFields = { polygon: null, instruction: null, issuer: null, areaDescription: null };

  await openAlertDetail(buildAlert({ ...emptyFields, description: '' }));

  expect(screen.getByText(/area isn’t available yet/)).toBeOnTheScreen();
  expect(screen.queryByText(/What to do|Details|Issued by/)).toBeNull();
});

it('shares reflowed text with the date and time zone of the expiry', async () => {
  const { share } = await openAlertDetail();

  await pressControl('Share');

  expect(share.sharedTexts[0].split('\n\n')).toEqual([
    'Severe Thunderstorm Warning',
    'Damaging wind is approaching',
    'Areas: Clay, MO; Jackson, MO',
    'A line of storms is moving east.',
    'Hazard: 70 mph gusts.',
    'Go indoors now.',
    'Expires May 14, 2:41\u00a0PM (America/Chicago)',
    'Issued by NWS Pleasant Hill MO',
    'Shared from Echotop, an unofficial view. Confirm at weather.gov.',
  ]);
});

it('follows a chain of updates', async () => {
  const { http } = await openAlertDetail();

  for (const [id, replacedId] of [
    ['second', 'warning'],
    ['third', 'second'],
  ]) {
    const update = buildAlert({ id, replacedIds: [replacedId], headline: `The ${id} message` });
    http.stubRoute('/alerts', () => buildAlertsResponse([update]));
    await advanceTime(MINUTE_MS);

    expect(await screen.findByText(update.headline)).toBeOnTheScreen();
  }
});

it('marks an alert that leaves the list and keeps its text', async () => {
  const { http } = await openAlertDetail();
  http.stubRoute('/alerts', () => buildAlertsResponse());

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(/no longer listed/)).toBeOnTheScreen();
  expect(screen.getByText('Go indoors now.')).toBeOnTheScreen();
});

it('marks an alert that expires while it is open', async () => {
  await openAlertDetail(buildAlert({ expires: formatTestTime(1) }));

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('This alert has expired.')).toBeOnTheScreen();
  expect(screen.queryByText(/Includes this place/)).toBeNull();
  await pressControl('See current alerts', 'link');
  expect(getRequestedRoute().name).toBe('Alerts');
});

it('renders the possible-extension notice when an alert expires during a failed check', async () => {
  const { http } = await openAlertDetail(buildAlert({ expires: formatTestTime(1) }));
  http.stubRoute('/alerts', createUnavailableResponse);

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(/may have been extended or replaced/)).toBeOnTheScreen();
});

it('links an ended alert to the warning that is now in effect', async () => {
  const { http } = await openAlertDetail();
  const warning = buildAlert({ id: 'new', event: 'Tornado Warning', instruction: 'Take cover.' });
  http.stubRoute('/alerts', () => buildAlertsResponse([warning]));
  await advanceTime(MINUTE_MS);

  await pressControl(/Tornado Warning/);

  expect(await screen.findByText('Take cover.')).toBeOnTheScreen();
});

it('does not report a cancellation from an incomplete list', async () => {
  const { http } = await openAlertDetail();
  http.stubRoute('/alerts', () => buildAlertsResponse([], { isComplete: false }));

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(/could not be checked/)).toBeOnTheScreen();
  expect(screen.queryByText(/no longer listed/)).toBeNull();
});

it.each([
  ['a polygon', {}],
  ['no polygon', { polygon: null }],
])('keeps an alert with %s active after a place switch', async (_, overrides) => {
  const services = await openAlertDetail(buildAlert(overrides));

  await switchToHarbor(services, [buildAlert()]);

  expect(screen.getByText(/^In effect until 12:41.*, Harbor time$/)).toBeOnTheScreen();
  expect(screen.queryByText(/no longer listed/)).toBeNull();
});

it('reports a cancellation after a place switch', async () => {
  const services = await openAlertDetail();

  await switchToHarbor(services, []);

  expect(screen.getByText(/no longer listed/)).toBeOnTheScreen();
});

it('shows and shares no expiry for an alert until further notice', async () => {
  const { share } = await openAlertDetail(buildAlert({ isUntilFurtherNotice: true }));

  await pressControl('Share');

  expect(screen.queryByText(/2:41/)).toBeNull();
  expect(share.sharedTexts[0]).toContain('In effect until further notice');
});

it('shows an alert that was cached without the threat fields', async () => {
  const threatFields = [
    'subject',
    'isUntilFurtherNotice',
    'damageThreat',
    'tornadoDetection',
    'hailSizeIn',
    'windGustKt',
    'motion',
  ];
  const entries = Object.entries(buildAlert()).filter(([field]) => !threatFields.includes(field));

  await openAlertDetail(Object.fromEntries(entries));

  expect(screen.getByText('Severe Thunderstorm Warning')).toBeOnTheScreen();
  expect(screen.getByText('Includes this place · until 2:41 PM')).toBeOnTheScreen();
});
