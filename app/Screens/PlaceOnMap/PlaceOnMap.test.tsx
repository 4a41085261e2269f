import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_PLACE_COUNT } from '@Constants/limits';
import { createFakeServices } from '@Dev/fakes/createFakeServices';
import { pressControl } from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { openRadar } from '@Dev/testing/radarScreen';
import { renderApp } from '@Dev/testing/renderApp';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, readStore } from '@Dev/testing/seededServices';
import { Places } from '@Screens/Places/Places';
import { placesStore } from '@Stores/placesStore';

import { PlaceOnMap } from './PlaceOnMap';

const PIN = { lat: 38.9717, lon: -95.2353 };

const longPressMap = (services) => act(() => services.map.getLatestMap().onLongPress(PIN));
const getRecords = (services) => readStore(services, placesStore).records;

async function submitName(name) {
  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressControl('Add this place');
}

describe('PlaceOnMap', () => {
  it('adds a place from a long press on the Radar and centers on its grid point', async () => {
    const services = await openRadar();

    await longPressMap(services);
    await submitName(' Farm ');

    expect(await screen.findByLabelText('Farm, change place')).toBeOnTheScreen();
    expect(getRecords(services)[1]).toMatchObject({
      coordinates: PIN,
      region: '38.97° N, 95.24° W',
    });
    expect(services.map.getLatestMap().camera.center).toEqual({ lat: 39, lon: -95.2 });
  });

  it('adds the map center from Places, without a gesture', async () => {
    const services = await renderScreen({ Places, PlaceOnMap });

    await pressControl('Choose on the map');
    await pressControl('Use map center');
    await pressControl('Add this place');

    expect(getRecords(services)[1]).toMatchObject({
      name: 'Dropped pin',
      region: '39.10° N, 94.60° W',
    });
  });

  it('completes first run', async () => {
    const services = await renderApp(createFakeServices());
    await pressControl('I understand');
    await pressControl('Add a place');
    await pressControl('Choose on the map');

    await longPressMap(services);
    await submitName('Farm');

    expect(await screen.findByLabelText('Farm, change place')).toBeOnTheScreen();
  });

  it('rejects an empty name', async () => {
    const services = await renderScreen({ PlaceOnMap });

    await longPressMap(services);
    await submitName(' ');

    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
    expect(getRecords(services)).toHaveLength(1);
  });

  it('keeps the form at the place limit', async () => {
    const records = Array.from({ length: MAX_PLACE_COUNT }, (_, index) => ({
      ...KANSAS_CITY,
      id: String(index),
    }));
    const services = await renderScreen(
      { PlaceOnMap },
      { services: createSeededServices(records) },
    );

    await longPressMap(services);
    await submitName('Farm');

    expect(await screen.findByText(/You can keep up to 20 places/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Farm');
  });
});
