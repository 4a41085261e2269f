import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@Constants/durations';
import { pressControl } from '@Dev/testing/interactions';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';
import { ProviderPage } from '@Screens/ProviderPage/ProviderPage';

import { Resources } from './Resources';

const STATION = {
  callSign: 'KID77',
  siteName: 'Kansas City',
  state: 'MO',
  frequencyMhz: 162.55,
  status: 'degraded',
  distanceM: 9700,
  isAssigned: true,
  pageUrl: 'https://radio.test/KID77',
};

const AIRPORT_LINK = { provider: 'Tracker', urlTemplate: 'https://flights.test/{icao}' };

async function openResources(overrides = {}, stations = []) {
  const services = createSeededServices();
  const sourceFields = { source: 'NOAA', fetchedAt: new Date().toISOString() };
  services.http.stubRoute('/resources', () => ({
    ...sourceFields,
    radioStations: [STATION],
    flightLinks: [],
    airportLink: null,
    cameras: [],
    faaCameraUrl: null,
    unavailableSections: [],
    ...overrides,
  }));
  services.http.stubRoute('/aviation/stations', () => ({
    ...sourceFields,
    stations: stations.map((station) => ({ weatherCodes: [], ...station })),
  }));
  await renderScreen({ Resources, ProviderPage }, { services });
  await screen.findByText('NOAA · Unofficial view');
  return services;
}

it('shows a station’s frequency, call sign, distance and status', async () => {
  await openResources();

  expect(
    screen.getByRole('button', { name: /162\.550.*Degraded.*KID77 · About 6 mi/ }),
  ).toBeOnTheScreen();
});

it('shows the status of a stale cached station as unknown', async () => {
  const services = await openResources({ radioStations: [{ ...STATION, status: 'normal' }] });
  await act(() => services.connectivity.setOnline(false));
  jest.setSystemTime(Date.now() + 20 * HOUR_MS);

  await restartScreen();

  expect(await screen.findByRole('button', { name: /Status unknown.*KID77/ })).toBeOnTheScreen();
});

it('hides sections without items', async () => {
  await openResources();

  expect(screen.getAllByText('Provider content')).toHaveLength(1);
});

it('shows the empty state without any item', async () => {
  await openResources({ radioStations: [] });

  expect(screen.getByText('No resources near this place')).toBeOnTheScreen();
});

it('shows an error instead of the empty state for an unavailable section', async () => {
  await openResources({ radioStations: [], unavailableSections: ['radio'] });

  expect(screen.getByText(/stations couldn’t be checked/)).toBeOnTheScreen();
  expect(screen.queryByText('No resources near this place')).toBeNull();
});

it('links to an airport instead of a nearer station without an IATA code', async () => {
  const { webView } = await openResources({ airportLink: AIRPORT_LINK }, [
    { icao: 'KNYC', iata: null },
    { icao: 'KLGA', iata: 'LGA' },
  ]);

  await pressControl(/departures at KLGA/);

  expect(webView.requestedUrls).toEqual(['https://flights.test/KLGA']);
});

it('links to the nearest station when none has an IATA code', async () => {
  await openResources({ airportLink: AIRPORT_LINK }, [{ icao: 'K13K', iata: null }]);

  expect(await screen.findByText('Arrivals and departures at K13K')).toBeOnTheScreen();
});

it('loads the URL of a flight tracker unchanged', async () => {
  const url = 'https://flights.test/39.1,-94.6/9';
  const { webView } = await openResources({ flightLinks: [{ provider: 'Tracker', url }] });

  await pressControl(/Tracker/);

  expect(webView.requestedUrls).toEqual([url]);
});

it('loads no page before a press', async () => {
  const { webView } = await openResources();

  expect(webView.requestedUrls).toEqual([]);
});

it('opens a page in the browser', async () => {
  const { system } = await openResources();
  await pressControl(/KID77/);

  await pressControl('Open in browser');

  expect(system.openedUrls).toEqual([STATION.pageUrl]);
});

it('reloads a failed page', async () => {
  const { webView } = await openResources();
  webView.outcome = 'failed';
  await pressControl(/KID77/);
  webView.outcome = 'pending';

  await pressControl('Try again');

  expect(screen.getByLabelText('Loading page')).toBeOnTheScreen();
  expect(webView.requestedUrls).toHaveLength(2);
});

it('rejects a page URL that is not HTTPS', async () => {
  const radioStations = [{ ...STATION, pageUrl: 'http://radio.test/KID77' }];
  const { webView } = await openResources({ radioStations });

  await pressControl(/KID77/);

  expect(screen.getByText(/isn’t secure/)).toBeOnTheScreen();
  expect(webView.requestedUrls).toEqual([]);
});
