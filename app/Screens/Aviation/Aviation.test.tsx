import { act, screen, within } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { buildMetar, buildTaf, getTafTime } from '@Dev/testing/aviationFixtures';
import { createAviationServices, openAviation } from '@Dev/testing/aviationServices';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { restartScreen } from '@Dev/testing/renderScreen';
import { readStore, seedStore } from '@Dev/testing/seededServices';
import { aviationStore } from '@Stores/aviationStore';

const findCard = async (stationId) =>
  within(await screen.findByTestId(`station-card-${stationId}`));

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

  it('opens Quality checks for its station', async () => {
    const { http } = await openAviation(undefined, ['KJFK']);

    await pressControl('Quality checks');
    await advanceTime(0);

    expect(http.getRequestUrls('/observations')[0].searchParams.get('stationId')).toBe('KJFK');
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
  ])('renders %s', async (expectedText, stationOverrides, lookupOverrides) => {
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
    await restartScreen();

    expect((await findCard('KJFK')).getByText('Stale')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('fill the crosswind calculator with their runways offline', async () => {
    const services = await openAviation();
    await pressControl('Add KMCI to favourites');
    await advanceTime(0);

    await act(() => services.connectivity.setOnline(false));
    await restartScreen();
    await pressControl(/^Crosswind/);

    expect(await screen.findByDisplayValue('219')).toBeOnTheScreen();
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
