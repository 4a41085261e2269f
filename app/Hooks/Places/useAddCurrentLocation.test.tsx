import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { getCurrentRoute, renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, readStore, seedStore } from '@Dev/testing/seededServices';
import { Places } from '@Screens/Places/Places';
import { PlaceSearch } from '@Screens/PlaceSearch/PlaceSearch';
import { CURRENT_LOCATION_ID, placesStore } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { settingsStore } from '@Stores/settingsStore';

const FIX_DURATION_MS = 9000;

function delayPosition({ location }, position = location.position) {
  location.getPosition = () =>
    new Promise((resolve) => setTimeout(resolve, FIX_DURATION_MS, position));
}

it('keeps the search open when a position arrives during first run', async () => {
  const services = createSeededServices([]);
  seedStore(services, settingsStore, { isFirstRunComplete: false });
  delayPosition(await renderApp(services));
  await pressControl('Use my location');
  await pressControl('Add a place');

  await advanceTime(FIX_DURATION_MS);

  expect(screen.getByText('Search for any town in the world.')).toBeOnTheScreen();
});

describe('when Harbor is selected during the position fix', () => {
  async function selectHarborDuringFix(position?) {
    const services = createSeededServices([KANSAS_CITY, HARBOR]);
    delayPosition(services, position);
    await renderScreen({ Places, PlaceSearch }, { services });
    await pressControl('Use my location');
    await pressControl(/^Harbor/);
    await advanceTime(FIX_DURATION_MS);
    return services;
  }

  it('saves the current location without selecting it', async () => {
    expect(readStore(await selectHarborDuringFix(), placesStore)).toMatchObject({
      records: [{ id: CURRENT_LOCATION_ID }, KANSAS_CITY, HARBOR],
      selectedId: HARBOR.id,
    });
  });

  it('does not open the search after a failure', async () => {
    await selectHarborDuringFix(null);

    expect(getCurrentRoute().name).toBe('Main');
  });
});

describe('without a stored position', () => {
  async function openRestoredPlaces() {
    const record = { ...HARBOR, id: CURRENT_LOCATION_ID, name: 'My location', coordinates: null };
    const services = createSeededServices([record]);
    seedStore(services, positionStore, { isOutdated: true });
    await renderScreen({ Places }, { services });
  }

  it('lists the current-location place with its state', async () => {
    await openRestoredPlaces();

    expect(screen.getByRole('button', { name: /^My location.*isn’t sharing/ })).toBeOnTheScreen();
  });

  it('requests the position when the row is pressed', async () => {
    await openRestoredPlaces();

    await pressControl(/^My location/);

    expect(screen.getByText('Follows this phone')).toBeOnTheScreen();
  });
});
