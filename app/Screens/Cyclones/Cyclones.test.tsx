import { screen } from '@testing-library/react-native';

import { formatTestTime } from '@Dev/testing/alertFixtures';
import { buildCyclonesResponse } from '@Dev/testing/outlookFixtures';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';

import { Cyclones } from './Cyclones';

const MIAMI = { ...KANSAS_CITY, name: 'Miami', coordinates: { lat: 25.77, lon: -80.19 } };

async function renderCyclones(overrides, params) {
  const services = createSeededServices([MIAMI]);
  services.http.stubRoute('/outlooks/cyclones', () => buildCyclonesResponse(overrides));
  return renderScreen({ Cyclones }, { services, params });
}

it('renders the closest approach and that hazards reach beyond the cone', async () => {
  await renderCyclones();

  expect(screen.getByText(/pass about 6\d mi from here, around Sun/)).toBeOnTheScreen();
  expect(screen.getByText('Miami is inside the forecast cone.')).toBeOnTheScreen();
  expect(screen.getByText(/far beyond the cone/)).toBeOnTheScreen();
});

it('warns that the closest approach is for an outdated position', async () => {
  const services = createSeededServices([{ ...MIAMI, id: CURRENT_LOCATION_ID, coordinates: null }]);
  const position = { ...MIAMI.coordinates, accuracyM: null };
  seedStore(services, positionStore, { position, isOutdated: true });
  services.http.stubRoute('/outlooks/cyclones', () => buildCyclonesResponse());

  await renderScreen({ Cyclones }, { services });

  expect(screen.getByText(/isn’t sharing its location/)).toBeOnTheScreen();
});

it('draws the track above the coastal alerts', async () => {
  const { map } = await renderCyclones();

  expect(map.getLatestMap().lines.map(({ id }) => id)).toEqual([
    'tropicalStormWatch:0',
    'hurricaneWarning:0',
    'track',
  ]);
});

it('renders a notice when the coastal alerts are unavailable', async () => {
  await renderCyclones({ coastalAlerts: null });

  expect(screen.getByText(/Coastal watches and warnings are unavailable/)).toBeOnTheScreen();
});

it.each([
  ['an expired advisory', { expiresAt: formatTestTime(-1) }, undefined],
  ['a storm without a track', {}, { stormId: 'ep092027' }],
])('reports %s as unavailable', async (_, overrides, params) => {
  await renderCyclones(overrides, params);

  expect(screen.getByText('Forecast track unavailable')).toBeOnTheScreen();
});
