import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { buildMetar } from '@Dev/testing/aviationFixtures';
import { buildAviationResponse, createAviationServices } from '@Dev/testing/aviationServices';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import { ReportDetail } from '@Screens/ReportDetail/ReportDetail';

import { StationList } from './StationList';
import { StationMap } from './StationMap';

async function openMap({ weatherCodes = [], overlappedIds = [], ...overrides } = {}) {
  const services = createAviationServices();
  const { raw, observedAt, category, wind } = buildMetar(overrides);
  const station = {
    icao: 'KMCI',
    name: 'Kansas City Intl',
    lat: 39.3,
    lon: -94.73,
    raw,
    observedAt,
    category,
    wind,
    weatherCodes,
  };
  const overlappedStations = overlappedIds.map((icao) => ({ ...station, icao }));
  services.http.stubRoute('/aviation/map', ({ searchParams }) => {
    const isThinned = searchParams.get('isThinned') !== 'false';
    const stations = [{ ...station, overlappedStations }, ...(isThinned ? [] : overlappedStations)];
    return buildAviationResponse({ stations, totalCount: 9 });
  });
  services.http.stubRoute('/aviation/decode', () => buildMetar());
  await renderScreen({ StationMap, StationList, StationReport: ReportDetail }, { services });
  await screen.findByText('Zoom in for more stations');
  return services;
}

it('opens the report of a tapped station with its name and TAF', async () => {
  await openMap();

  await pressControl('KMCI, IFR, wind 220° 14G24 kt');

  expect(await screen.findByText('KMCI routine report')).toBeOnTheScreen();
  expect(screen.getByText('Kansas City Intl')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Decode TAF KMCI/ })).toBeOnTheScreen();
});

it.each([
  ['the marker that overlaps it', /^KMCI, .* and 1 more station$/],
  ['the list', 'Show stations as a list'],
])('opens a station without a marker from %s', async (_, controlName) => {
  await openMap({ overlappedIds: ['KMKC'] });
  await pressControl(controlName);

  await pressControl(/^KMKC/);

  expect(await screen.findByRole('button', { name: 'Add KMKC to favourites' })).toBeOnTheScreen();
});

it('marks a VFR station that has a thunderstorm', async () => {
  await openMap({ category: 'VFR', weatherCodes: ['VCTS'] });

  expect(screen.getByRole('button', { name: /^KMCI, VFR, .*, Thunderstorms$/ })).toBeOnTheScreen();
});

it('removes the category when a report becomes stale', async () => {
  await openMap({ observedAt: '2027-05-14T17:12:00Z', category: 'VFR' });
  expect(screen.getByRole('button', { name: /^KMCI, VFR,/ })).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByRole('button', { name: /^KMCI, Stale,/ })).toBeOnTheScreen();
});

it('does not rebuild the markers on a clock tick', async () => {
  const { map } = await openMap();
  const getMarkerContent = () => map.getLatestMap().markers.find(({ id }) => id === 'KMCI').content;
  const initialContent = getMarkerContent();

  await advanceTime(MINUTE_MS);

  expect(getMarkerContent()).toBe(initialContent);
});

it('keeps the markers while it requests a new area in whole degrees', async () => {
  const { http, map } = await openMap();
  http.stubRoute('/aviation/map', () => new Promise(() => {}));

  await act(() =>
    map.getLatestMap().onRegionChange({ west: -95.04, south: 38.61, east: -94.12, north: 39.58 }),
  );
  await advanceTime(0);

  const parameters = Object.fromEntries(http.getRequestUrls('/aviation/map').pop().searchParams);
  expect(parameters).toEqual({ bbox: '-96,38,-94,40', zoom: '10' });
  expect(screen.getByRole('button', { name: /^KMCI, IFR/ })).toBeOnTheScreen();
});
