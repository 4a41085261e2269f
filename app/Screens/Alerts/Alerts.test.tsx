import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '@Constants/durations';
import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import {
  buildAlert,
  buildAlertsResponse,
  buildRectangle,
  formatTestTime,
} from '@Dev/testing/alertFixtures';
import { advanceTime, openFromMenu, pressControl } from '@Dev/testing/interactions';
import { renderApp, restartApp } from '@Dev/testing/renderApp';
import { createSeededServices } from '@Dev/testing/seededServices';
import { TEST_TIME } from '@Dev/testing/testTime';

const NO_ALERTS = 'No active alerts for this place.';
const CHECK_FAILED = 'Alerts could not be checked.';
const WATCH = buildAlert({
  id: 'watch',
  event: 'Severe Thunderstorm Watch',
  isImmediate: false,
  onset: formatTestTime(-90),
});

async function renderWithAlerts(handler) {
  const services = createSeededServices();
  services.http.stubRoute('/alerts', handler);
  return renderApp(services);
}

it('lists alerts by severity, each with its relation to the place', async () => {
  const polygon = buildRectangle({ west: -95, south: 39, east: -94.6, north: 39.2 });
  await renderWithAlerts(() =>
    buildAlertsResponse([
      buildAlert({ id: '1', severity: 'Catastrophic', polygon: null }),
      buildAlert({ id: '2', severity: 'Minor', polygon, onset: formatTestTime(19) }),
      buildAlert({ id: '3' }),
    ]),
  );

  await openFromMenu('Alerts');

  const rows = screen.getAllByTestId('alert-row');
  expect(rows[0]).toHaveTextContent(/Includes this place · until 2:41 PM.*Severe/);
  expect(rows[1]).toHaveTextContent(/Nearby · 2:00 PM to 2:41 PM.*Minor/);
  expect(rows[2]).toHaveTextContent(/May include this place.*Severity not given/);
});

it('fills only the row of a warning that is sorted after its watch', async () => {
  const advisory = buildAlert({ id: 'advisory', event: 'Flood Advisory', severity: 'Minor' });
  await renderWithAlerts(() => buildAlertsResponse([WATCH, buildAlert(), advisory]));

  await openFromMenu('Alerts');

  const [watchRow, warningRow, advisoryRow] = screen.getAllByTestId('alert-row');
  const { backgroundColor } = StyleSheet.flatten(advisoryRow.props.style);
  expect(watchRow).toHaveStyle({ backgroundColor });
  expect(warningRow).not.toHaveStyle({ backgroundColor });
});

it('draws a warning above its watch', async () => {
  const { map } = await renderWithAlerts(() => buildAlertsResponse([WATCH, buildAlert()]));

  await openFromMenu('Alerts');

  expect(map.getLatestMap().polygons.map(({ id }) => id)).toEqual(['watch', 'warning']);
});

it('sends only the grid point', async () => {
  const { http } = await renderWithAlerts(() => buildAlertsResponse());

  expect([...http.getRequestUrls('/alerts')[0].searchParams]).toEqual([['grid', '39.1,-94.6']]);
});

it('shows a new warning within a minute', async () => {
  const { http } = await renderWithAlerts(() => buildAlertsResponse());
  expect(screen.getByText('No active alerts')).toBeOnTheScreen();
  http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert()]));

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText('Includes this place · until 2:41 PM')).toBeOnTheScreen();
});

it('removes an alert that expires while the screen is open', async () => {
  await renderWithAlerts(() => buildAlertsResponse([buildAlert({ expires: formatTestTime(1) })]));
  await openFromMenu('Alerts');
  expect(screen.getByTestId('alert-row')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.queryByTestId('alert-row')).toBeNull();
});

it('keeps cached alerts after a failed check and says that they may be out of date', async () => {
  const services = await renderWithAlerts(() => buildAlertsResponse([buildAlert()]));
  services.http.stubRoute('/alerts', createUnavailableResponse);
  await restartApp(services);

  await pressControl(/May be out of date · last checked 1:41 PM/);

  expect(screen.getByText(/others may be missing/)).toBeOnTheScreen();
  expect(screen.getByTestId('alert-row')).toBeOnTheScreen();
});

it.each([
  ['a failed request', createUnavailableResponse],
  ['an old list', () => buildAlertsResponse([], { fetchedAt: formatTestTime(-5) })],
  ['an incomplete list', () => buildAlertsResponse([], { isComplete: false })],
])('reports %s as a failed check in the card, menu and screen', async (_, handler) => {
  const { http } = await renderWithAlerts(() => buildAlertsResponse());
  http.stubRoute('/alerts', handler);

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(CHECK_FAILED)).toBeOnTheScreen();
  await pressControl('Menu');
  await pressControl(/Could not be checked/);
  expect(await screen.findByText('Open weather.gov')).toBeOnTheScreen();
  expect(screen.queryByText(NO_ALERTS)).toBeNull();
});

it('does not report an old empty cache as no alerts while it refetches', async () => {
  const services = await renderWithAlerts(() => buildAlertsResponse());
  services.http.stubRoute('/alerts', () => new Promise(() => {}));
  jest.setSystemTime(TEST_TIME + 5 * MINUTE_MS);

  await restartApp(services);

  expect(screen.getByText('Checking for alerts…')).toBeOnTheScreen();
});

it('renders a notice that alerts are not offered outside the coverage area', async () => {
  await renderWithAlerts(() => buildAlertsResponse([], { isInCoverageArea: false }));

  await pressControl(/Alerts are not offered in this region/);

  expect(screen.getByText(/check your local weather service/)).toBeOnTheScreen();
});

it('counts active alerts in the menu', async () => {
  await renderWithAlerts(() => buildAlertsResponse([buildAlert()]));

  await pressControl('Menu');

  expect(within(await screen.findByTestId('sheet')).getByText('1 active')).toBeOnTheScreen();
});

it('makes no request without a place', async () => {
  const { http } = await renderApp(createSeededServices([]));

  await openFromMenu('Alerts');

  expect(http.getRequestUrls('/alerts')).toEqual([]);
});
