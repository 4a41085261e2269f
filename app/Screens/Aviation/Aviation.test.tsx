import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { buildMetar, buildTaf, getTafTime } from '@Dev/testing/aviationFixtures';
import {
  buildAviationResponse,
  createAviationServices,
  openAviation,
} from '@Dev/testing/aviationServices';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { restartApp } from '@Dev/testing/renderApp';
import { readStore, seedStore } from '@Dev/testing/seededServices';
import { aviationStore } from '@Stores/aviationStore';

const getField = () => screen.getByLabelText('Station IDs or airport name');
const findCard = async (stationId) =>
  within(await screen.findByTestId(`station-card-${stationId}`));

const buildStationIds = (length) => Array.from({ length }, (_, index) => `K${100 + index}`);

async function submitText(text) {
  await fireEvent.changeText(getField(), text);
  await fireEvent(getField(), 'submitEditing');
  await advanceTime(0);
}

function stubMatches({ http }, stations) {
  http.stubRoute('/aviation/stations', () => buildAviationResponse({ stations }));
}

describe('lookup', () => {
  it('shows "No report found" beside the stations that have reports', async () => {
    await openAviation(undefined, []);

    await submitText('zzzz,\nkjfk');

    expect((await findCard('ZZZZ')).getByText('No report found')).toBeOnTheScreen();
    expect((await findCard('KJFK')).getByLabelText('Ceiling, 800 ft')).toBeOnTheScreen();
  });

  it('suggests the station of a three-letter code, without an error', async () => {
    const services = await openAviation(undefined, []);

    await submitText('jfk');

    expect(screen.queryByRole('alert')).toBeNull();
    await pressControl(/^KJFK/);
    expect(readStore(services, aviationStore).lookupIds).toEqual(['KJFK']);
  });

  it.each([
    ['no error for a name', 'new york', 0],
    ['an error for a mistyped list', 'kjfk kmc', 1],
  ])('shows %s that has matches', async (_, text, expectedErrorCount) => {
    const services = await openAviation(undefined, []);
    stubMatches(services, [{ icao: 'KJFK', name: 'New York/JF Kennedy Intl' }]);

    await submitText(text);

    expect(await screen.findByRole('button', { name: /^KJFK/ })).toBeOnTheScreen();
    expect(screen.queryAllByRole('alert')).toHaveLength(expectedErrorCount);
  });

  it.each([
    ['reno', 'KRNO'],
    ['salt lake city', 'KSLC'],
  ])('searches %s as a name, although each word has 4 letters', async (text, icao) => {
    const services = await openAviation(undefined, []);
    stubMatches(services, [{ icao, name: text }]);

    await submitText(text);
    await pressControl(new RegExp(`^${icao}`));

    expect(readStore(services, aviationStore).lookupIds).toEqual([icao]);
  });

  it('hides the cards while a search is typed', async () => {
    await openAviation();

    await fireEvent.changeText(getField(), 'jfk');
    expect(screen.queryByTestId('station-card-KMCI')).toBeNull();

    await fireEvent.changeText(getField(), '');
    expect(await screen.findByTestId('station-card-KMCI')).toBeOnTheScreen();
  });

  it('looks an ID up when the name search fails', async () => {
    const services = await openAviation(undefined, []);
    services.http.stubRoute('/aviation/stations', () => Promise.reject(new Error('Unreachable')));

    await submitText('kjfk');

    expect(readStore(services, aviationStore).lookupIds).toEqual(['KJFK']);
  });

  it('looks an ID up when the name search takes a second', async () => {
    const services = await openAviation(undefined, []);
    services.http.stubRoute('/aviation/stations', () => new Promise(() => {}));
    await submitText('kjfk');

    await advanceTime(1000);

    expect(readStore(services, aviationStore).lookupIds).toEqual(['KJFK']);
  });

  it('discards a submission whose text changes during the name search', async () => {
    const services = await openAviation(undefined, []);
    services.http.stubRoute('/aviation/stations', () => new Promise(() => {}));
    await submitText('kjfk');

    await fireEvent.changeText(getField(), 'denver');
    await advanceTime(MINUTE_MS);

    expect(readStore(services, aviationStore).lookupIds).toEqual([]);
    expect(getField()).toHaveDisplayValue('denver');
  });

  it('marks a VFR match that has a thunderstorm', async () => {
    const services = await openAviation(undefined, []);
    stubMatches(services, [{ icao: 'KMKC', category: 'VFR', weatherCodes: ['VCTS'] }]);

    await submitText('wheeler');

    const row = within(await screen.findByRole('button', { name: /^KMKC/ }));
    expect(row.getByLabelText('Thunderstorms')).toBeOnTheScreen();
  });

  it('names the invalid ID of a list, and keeps the text', async () => {
    await openAviation(undefined, []);

    await submitText('kmci kjfkk');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^“kjfkk” isn’t a station ID/);
    expect(getField()).toHaveDisplayValue('kmci kjfkk');
  });

  it('refuses 11 stations in one lookup', async () => {
    const services = await openAviation();

    await submitText(buildStationIds(11).join(' '));

    expect(screen.getByRole('alert')).toHaveTextContent(/10 stations at a time. This list has 11/);
    expect(readStore(services, aviationStore).lookupIds).toEqual(['KMCI']);
  });

  it('evicts an earlier station for a lookup of 10, and restores it on undo', async () => {
    const services = await openAviation();

    await submitText(buildStationIds(10).join(' '));
    expect(readStore(services, aviationStore).lookupIds).toEqual(buildStationIds(10));

    await pressControl('Undo');
    expect(readStore(services, aviationStore).lookupIds).toEqual(['KMCI']);
  });

  it('suggests the nearest station, and sends only the grid point', async () => {
    const { http } = await openAviation(undefined, []);

    expect(await screen.findByText('KMCI · 14 nm')).toBeOnTheScreen();
    expect(http.getRequestUrls('/aviation/stations')[0].search).toBe('?grid=39.1%2C-94.6');
  });
});

describe('station card', () => {
  it('shows the COR mark, age and TAF timeline', async () => {
    await openAviation(createAviationServices({ metar: buildMetar({ isCorrection: true }) }));

    const card = await findCard('KMCI');
    expect(card.getByText('COR')).toBeOnTheScreen();
    expect(card.getByText('Kansas City Intl · 12 min ago')).toBeOnTheScreen();
    expect(card.getByLabelText(/at times LIFR from 1900Z to 2200Z$/)).toBeOnTheScreen();
  });

  it('becomes stale while it is visible', async () => {
    const metar = buildMetar({ observedAt: '2027-05-14T17:12:00Z' });
    await openAviation(createAviationServices({ metar }));
    const card = await findCard('KMCI');
    expect(card.queryByText('Stale')).toBeNull();

    await advanceTime(2 * MINUTE_MS);

    expect(card.getByText('Stale')).toBeOnTheScreen();
  });

  it('omits the raw text in the summary view', async () => {
    await openAviation();

    await pressControl('Show summaries only');

    const card = await findCard('KMCI');
    expect(card.getByLabelText('Ceiling, 800 ft')).toBeOnTheScreen();
    expect(card.queryByText(/^METAR KMCI/)).toBeNull();
  });

  it.each([
    ['Crosswind', '/aviation/runways'],
    ['Quality checks', '/observations'],
  ])('opens %s for its station', async (label, pathname) => {
    const { http } = await openAviation(undefined, ['KJFK']);

    await pressControl(label);
    await advanceTime(0);

    expect(http.getRequestUrls(pathname)[0].searchParams.get('stationId')).toBe('KJFK');
  });

  it('does not repeat the Offline chip of the screen', async () => {
    const services = await openAviation(undefined, ['KMCI', 'KJFK']);

    await act(() => services.connectivity.setOnline(false));

    expect(screen.getAllByText('Offline')).toHaveLength(1);
    expect((await findCard('KJFK')).getByText(/^Updated/)).toBeOnTheScreen();
  });

  it('refetches every 5 minutes', async () => {
    const { http } = await openAviation(undefined, ['KJFK']);

    await advanceTime(11 * MINUTE_MS);

    const urls = http.getRequestUrls('/aviation').filter(({ search }) => search === '?ids=KJFK');
    expect(urls).toHaveLength(3);
  });

  it.each([
    ['No TAF for this station.', { taf: null }, {}],
    ['TAFs couldn’t be loaded from the provider.', { taf: null }, { tafFetchedAt: null }],
    ['This TAF has expired.', { taf: buildTaf({ validTo: getTafTime(0.5) }) }, {}],
    [/^TAFs were last checked 41 min ago/, {}, { tafFetchedAt: getTafTime(0) }],
    ['No current report', {}, { stations: [], unavailableIds: ['KMCI'] }],
  ])('says %s', async (expectedText, stationOverrides, lookupOverrides) => {
    await openAviation(createAviationServices(stationOverrides, lookupOverrides));

    expect((await findCard('KMCI')).getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  it('stay readable offline after a restart', async () => {
    const services = await openAviation(undefined, ['KJFK']);
    await pressControl('Add KJFK to favourites');
    await pressControl('Remove KJFK');

    await act(() => services.connectivity.setOnline(false));
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await restartApp(services);
    await pressControl('Aviation', 'tab');

    expect((await findCard('KJFK')).getByText('Stale')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('fill the crosswind calculator with their runways offline', async () => {
    const services = await openAviation();
    const ends = [{ designator: '19', headingDeg: 193, headingReference: 'true' }];
    services.http.stubRoute('/aviation/runways', () =>
      buildAviationResponse({ runways: [{ ends }] }),
    );
    await pressControl('Add KMCI to favourites');
    await advanceTime(0);

    await act(() => services.connectivity.setOnline(false));
    await restartApp(services);
    await pressControl('Aviation', 'tab');
    await pressControl('Crosswind');

    expect(await screen.findByDisplayValue('193')).toBeOnTheScreen();
  });

  it('cannot be added from an unknown ID', async () => {
    await openAviation(undefined, ['ZZZZ']);

    expect((await findCard('ZZZZ')).queryByRole('button')).toBeNull();
  });

  it('return to their index on undo', async () => {
    const services = createAviationServices();
    const favourites = [
      { icao: 'KMCI', name: 'Kansas City Intl' },
      { icao: 'ZZZZ', name: null },
    ];
    seedStore(services, aviationStore, { favourites });
    await openAviation(services, []);

    await pressControl('Remove KMCI from favourites');
    expect(screen.queryByTestId('station-card-KMCI')).toBeNull();
    await pressControl('Undo');

    expect(readStore(services, aviationStore).favourites).toEqual(favourites);
  });
});
