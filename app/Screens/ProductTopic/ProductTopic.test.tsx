import { act, screen } from '@testing-library/react-native';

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

it('shows the time of an empty storm list', async () => {
  await openData({ storms: [] });

  expect(await screen.findByText(/^No active storms as of \d/)).toBeOnTheScreen();
});

it('does not report an empty storm list after a failure', async () => {
  await openData(null);

  expect(await screen.findByText('No data yet – connect to load')).toBeOnTheScreen();
  expect(screen.queryByText(/No active storms/)).toBeNull();
});

it('distinguishes a missing scale from level 0', async () => {
  await openData({
    scales: { radioBlackoutLevel: null, radiationLevel: 0, geomagneticLevel: 3, forecast: [] },
  });

  expect(await screen.findByLabelText('Radio blackout, R, Not reported')).toBeOnTheScreen();
  expect(screen.getByLabelText('Radiation storm, S0, None')).toBeOnTheScreen();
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

it('marks the row of an overdue product', async () => {
  const services = createProductServices();
  const overdueAt = '2027-05-14T18:30:00Z';
  services.http.stubRoute('/products/local', () => buildProduct({ overdueAt }));
  await renderProducts(services);

  await openTopic();

  expect(await screen.findByText('Older than usual')).toBeOnTheScreen();
});

it('shows no data offline for a product that is not stored', async () => {
  const { connectivity } = await renderProducts(createProductServices());
  await openTopic();
  await screen.findAllByText(/^Issued/);

  await act(() => connectivity.setOnline(false));

  expect(screen.getAllByText('No data yet – connect to load')).toHaveLength(2);
});

it('does not store the products that a topic only lists', async () => {
  const { storage } = await renderProducts(createProductServices());

  await openTopic();

  expect(await screen.findAllByText(/^Issued/)).toHaveLength(2);
  expect(storage.cache.getKeys().filter((key) => key.includes('productId'))).toEqual([]);
});
