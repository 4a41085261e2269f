import { fireEvent, screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { buildAviationResponse, openAviation } from '@Dev/testing/aviationServices';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { readStore } from '@Dev/testing/seededServices';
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

function stubMatches({ http }, matches, stationIdsByCode = {}) {
  const stations = matches.map((match) => ({ weatherCodes: [], ...match }));
  http.stubRoute('/aviation/stations', () => buildAviationResponse({ stations, stationIdsByCode }));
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

  it('looks up each airport of a list that has three-letter codes', async () => {
    const services = await openAviation(undefined, []);
    stubMatches(services, [], { HNL: 'PHNL', LAX: 'KLAX' });

    await submitText('hnl-KJFK / Lax');

    expect(readStore(services, aviationStore).lookupIds).toEqual(['PHNL', 'KJFK', 'KLAX']);
  });

  it('asks for IDs when the search for three-letter codes fails', async () => {
    const services = await openAviation(undefined, []);
    services.http.stubRoute('/aviation/stations', () => Promise.reject(new Error('Unreachable')));

    await submitText('JFK LAX');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^“JFK” can’t be looked up/);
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

  it('renders the invalid ID of a list, and keeps the text', async () => {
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
