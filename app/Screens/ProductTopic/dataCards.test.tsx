import { screen } from '@testing-library/react-native';

import { HUES } from '@Constants/colors';
import { buildProduct, createProductServices, openTopic } from '@Dev/testing/productFixtures';
import { renderProducts } from '@Dev/testing/productScreens';

const STORM = {
  id: 'ep022027',
  name: 'Blanca',
  classification: 'HU',
  category: 1,
  windKt: 80,
  pressureHpa: 977,
  lat: 20.4,
  lon: -107.2,
  movementDirDeg: 285,
  movementKt: 2.6,
  updatedAt: '2027-05-14T15:00:00Z',
  advisory: null,
};

const QUIET_SCALES = {
  radioBlackoutLevel: 0,
  radiationLevel: 0,
  geomagneticLevel: 0,
  forecast: [],
};

async function openData(content) {
  const services = createProductServices();
  if (content) services.http.stubRoute('/products/data', () => buildProduct(content));
  await renderProducts(services);
  await openTopic('Measurements');
}

it('rounds a storm’s wind as its advisory does', async () => {
  await openData({ storms: [STORM] });

  expect(await screen.findByLabelText('Sustained wind, 90 mph')).toBeOnTheScreen();
});

it('lists a storm with an unknown classification', async () => {
  await openData({ storms: [{ ...STORM, classification: 'XX', category: null }] });

  expect(await screen.findByText('Tropical system')).toBeOnTheScreen();
});

it.each([
  [120, 'red'],
  [null, 'gray'],
])('gives an unknown classification with windKt %p a %s badge', async (windKt, expectedHue) => {
  await openData({ storms: [{ ...STORM, classification: 'XX', category: null, windKt }] });

  const label = await screen.findByText('Tropical system');

  expect(label.parent).toHaveStyle({ backgroundColor: HUES[expectedHue].fill });
});

it('reports a current, empty storm list', async () => {
  await openData({ storms: [] });

  expect(await screen.findByText('None right now')).toBeOnTheScreen();
});

it('does not report an empty storm list after a failure', async () => {
  await openData(null);

  expect(await screen.findByText('No data yet – connect to load')).toBeOnTheScreen();
  expect(screen.queryByText('None right now')).toBeNull();
});

it.each([
  [{}, 'No storms or blackouts'],
  [{ radiationLevel: null }, 'Some levels not reported'],
  [{ radiationLevel: null, geomagneticLevel: 3 }, 'Strong geomagnetic storm'],
])('summarizes the scales %j as "%s"', async (levels, expectedHeadline) => {
  await openData({ scales: { ...QUIET_SCALES, ...levels } });

  expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
});

it('summarizes the Kp chart for screen readers', async () => {
  await openData({
    kpIndex: [
      { time: '2027-05-14T12:00:00Z', kp: 5.67, stormLevel: 2 },
      { time: '2027-05-14T15:00:00Z', kp: 3, stormLevel: 0 },
    ],
  });

  expect(await screen.findByRole('img', { name: /Latest 3.0, highest .* 5.7/ })).toBeOnTheScreen();
});

describe.each([
  ['stale', { fetchedAt: '2027-05-14T12:00:00Z' }],
  ['overdue', { overdueAt: '2027-05-14T18:00:00Z' }],
])('a product that is %s', (_, times) => {
  it.each([
    ['None right now', { storms: [] }],
    ['No storms or blackouts', { scales: QUIET_SCALES }],
    ['Below storm level', { kpIndex: [{ time: '2027-05-14T09:00:00Z', kp: 1, stormLevel: 0 }] }],
  ])('shows a badge instead of "%s"', async (calmText, content) => {
    await openData({ ...content, ...times });

    expect(await screen.findByText('Out of date')).toBeOnTheScreen();
    expect(screen.queryByText(calmText)).toBeNull();
  });
});
