import { act, screen, userEvent } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { getRequestedRoute, renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { TEST_TIME } from '@Dev/testing/testTime';
import { dashboardStore } from '@Stores/dashboardStore';

import { Dashboard } from './Dashboard';

const renderDashboard = (services) => renderScreen({ Dashboard }, { services, isTab: true });
const createPendingPromise = () => new Promise(() => {});

it('renders cached data without waiting for the network', async () => {
  const services = await renderDashboard();
  services.http.stubRoute('/forecast', createPendingPromise);
  jest.setSystemTime(TEST_TIME + HOUR_MS);

  await restartScreen();

  expect(screen.getByText('84°')).toBeOnTheScreen();
});

it('makes no request for a cached forecast under 30 minutes old', async () => {
  const services = await renderDashboard();
  jest.setSystemTime(TEST_TIME + 29 * MINUTE_MS);

  await restartScreen();

  expect(services.http.getRequestUrls('/forecast')).toHaveLength(1);
});

it('refetches after 30 minutes', async () => {
  await renderDashboard();

  await advanceTime(30 * MINUTE_MS);

  expect(await screen.findByText('Updated 2:11 PM')).toBeOnTheScreen();
});

it('refetches at midnight in the time zone of the place', async () => {
  jest.setSystemTime(Date.parse('2027-05-15T04:58:00Z'));
  await renderDashboard();

  await advanceTime(2 * MINUTE_MS);

  expect(await screen.findByText('Updated 12:00 AM')).toBeOnTheScreen();
});

it('refetches fresh data on pull to refresh', async () => {
  const { http } = await renderDashboard();

  await act(screen.getByTestId('dashboard-scroll').props.refreshControl.props.onRefresh);
  await advanceTime(0);

  expect(http.getRequestUrls('/forecast')).toHaveLength(2);
});

it('times out after 10 seconds', async () => {
  const services = createSeededServices();
  services.http.stubRoute('/forecast', createPendingPromise);
  await renderDashboard(services);

  await advanceTime(9_900);
  expect(screen.queryByText('Current conditions')).toBeNull();
  await advanceTime(200);

  expect(screen.getByText('Current conditions')).toBeOnTheScreen();
  expect(screen.getAllByText('No data yet – connect to load')[0]).toBeOnTheScreen();
});

it('loads the forecast on reconnect', async () => {
  const services = createSeededServices();
  services.connectivity.setOnline(false);
  await renderDashboard(services);

  await act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText('84°')).toBeOnTheScreen();
});

it('shows the age of a stale response with status 200', async () => {
  const services = createSeededServices();
  services.http.stubRoute('/forecast', () => buildForecast({ fetchedAt: '2027-05-14T16:38:00Z' }));

  await renderDashboard(services);

  expect(screen.getByText('Updated 11:38 AM · 2 h ago')).toBeOnTheScreen();
});

describe('offline with a 2-day-old forecast', () => {
  beforeEach(async () => {
    const services = await renderDashboard();
    await act(() => services.connectivity.setOnline(false));
    jest.setSystemTime(TEST_TIME + 2 * DAY_MS);
    await restartScreen();
  });

  it('shows the hourly row of the present as the current conditions', () => {
    expect(screen.getByTestId('current-card')).toHaveTextContent(/^68°.*From an older forecast/);
  });

  it('does not state that the next hours are dry', () => {
    expect(screen.getByText('Was forecast to stay dry')).toBeOnTheScreen();
  });
});

it('renders storms that start after the hours of the chart', async () => {
  const services = createSeededServices();
  const hourly = buildForecast().hourly.with(30, buildHour(30, { weatherCode: 95 }));
  services.http.stubRoute('/forecast', () => buildForecast({ hourly }));

  await renderDashboard(services);

  expect(screen.getByText('Thunderstorms from 6 AM.')).toBeOnTheScreen();
});

it('shows one notice for a cached forecast whose last day has passed', async () => {
  const services = await renderDashboard();
  await act(() => services.connectivity.setOnline(false));
  jest.setSystemTime(TEST_TIME + 11 * DAY_MS);

  await restartScreen();

  expect(screen.getAllByText(/forecast has run out/)).toHaveLength(1);
});

it('navigates to CurrentDetail from the current card', async () => {
  await renderDashboard();

  await userEvent.press(screen.getByTestId('current-card'));

  expect(getRequestedRoute()).toEqual({ name: 'CurrentDetail' });
});

it('omits a card whose visible flag is false', async () => {
  const services = createSeededServices();
  seedStore(services, dashboardStore, { cards: [{ type: 'daily', visible: false, order: 0 }] });

  await renderDashboard(services);

  expect(screen.getByText('84°')).toBeOnTheScreen();
  expect(screen.queryByText('5-day outlook')).toBeNull();
});

it("shows the update time of a place in another zone in the device's zone", async () => {
  await renderDashboard(createSeededServices([KANSAS_CITY, HARBOR]));

  await pressControl('Kansas City, change place');
  await pressControl(/Harbor/, 'radio');

  expect(await screen.findByText('Updated 1:41 PM')).toBeOnTheScreen();
});

it('sends the elevation of a searched place in steps of 100 m', async () => {
  const { http } = await renderDashboard();

  expect(http.getRequestUrls('/forecast')[0].search).toBe('?grid=39.1%2C-94.6&elevationM=300');
});
