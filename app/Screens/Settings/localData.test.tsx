import { screen } from '@testing-library/react-native';

import { createSession } from '@Contexts/session';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, readStore } from '@Dev/testing/seededServices';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { placesStore } from '@Stores/placesStore';

import { Settings } from './Settings';

const renderDashboard = () => renderScreen({ Dashboard, Settings }, { isTab: true });

async function clearCache() {
  await pressControl('Settings');
  await pressControl(/Clear cache/);
  await pressControl('Clear');
}

async function deleteAllData() {
  await pressControl('Settings');
  await pressControl(/Delete all local data/);
  await pressControl('Delete everything');
}

const listStoredKeys = ({ storage }) => Object.values(storage).flatMap((area) => area.getKeys());

/** Returns a function that completes the request. */
function deferForecast({ http }) {
  const { promise, resolve } = Promise.withResolvers();
  http.stubRoute('/forecast', () => promise);
  return async () => {
    resolve(buildForecast());
    await advanceTime(0);
  };
}

describe('Clear cache', () => {
  it('removes responses and images', async () => {
    const { appData, storage } = await renderDashboard();
    appData.cachedImageUrls = ['https://api.test/outlook.png'];

    await clearCache();

    expect(storage.cache.getKeys()).toEqual([]);
    expect(appData.cachedImageUrls).toEqual([]);
  });

  it('keeps places and files', async () => {
    const services = await renderDashboard();
    services.appData.temporaryFileNames = ['quiz.csv'];

    await clearCache();

    expect(readStore(services, placesStore).records).toEqual([KANSAS_CITY]);
    expect(services.appData.temporaryFileNames).toEqual(['quiz.csv']);
  });

  it('refetches a mounted screen on focus', async () => {
    const { http } = await renderDashboard();
    http.stubRoute('/forecast', () => buildForecast({ fetchedAt: '2027-05-14T18:30:00Z' }));
    await clearCache();

    await pressControl('Back');

    expect(await screen.findByText('Updated 1:30 PM')).toBeOnTheScreen();
  });
});

describe('Delete all local data', () => {
  it('returns to first run and empties storage, including keys that no store declares', async () => {
    const services = await renderApp();
    Object.values(services.storage).forEach((area) => area.setItem('laterStore', '{}'));

    await deleteAllData();

    expect(screen.getByText('Welcome to Echotop')).toBeOnTheScreen();
    expect(listStoredKeys(services)).toEqual([]);
  });

  it('removes images, files and the widget snapshot', async () => {
    const { appData, widget } = await renderApp();
    appData.cachedImageUrls = ['https://api.test/outlook.png'];
    appData.temporaryFileNames = ['quiz.csv'];
    widget.snapshotText = '{}';

    await deleteAllData();

    expect(appData).toMatchObject({ cachedImageUrls: [], temporaryFileNames: [] });
    expect(widget.snapshotText).toBeNull();
  });

  it('deletes nothing when the confirmation is canceled', async () => {
    const services = await renderApp();
    await pressControl('Settings');
    await pressControl(/Delete all local data/);

    await pressControl('Cancel');

    expect(readStore(services, placesStore).records).toEqual([KANSAS_CITY]);
  });

  it('discards the response of a request in flight', async () => {
    const services = createSeededServices();
    const completeRequest = deferForecast(services);
    await renderApp(services);
    await deleteAllData();

    await completeRequest();

    expect(listStoredKeys(services)).toEqual([]);
  });

  it('discards a write to a store of the closed session', () => {
    const services = createSeededServices([]);
    const { closeSession, getStore } = createSession(services);
    closeSession();

    getStore(placesStore).setState({ records: [HARBOR] });

    expect(readStore(services, placesStore).records).toEqual([]);
  });

  it('retries after deleteTemporaryFiles rejects', async () => {
    const { appData } = await renderApp();
    appData.temporaryFileNames = ['quiz.csv'];
    jest.spyOn(appData, 'deleteTemporaryFiles').mockRejectedValueOnce(new Error('I/O error'));
    await deleteAllData();

    await pressControl('Try again');

    expect(appData.temporaryFileNames).toEqual([]);
  });
});
