import { act, screen } from '@testing-library/react-native';

import { buildOutlook } from '@Dev/testing/outlookFixtures';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import {
  buildProduct,
  createProductServices,
  openTopic,
  PRODUCT_TEXT,
} from '@Dev/testing/productFixtures';
import { renderProducts } from '@Dev/testing/productScreens';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';

const PAST_TIME = '2027-05-14T12:00:00Z';

async function openTopicWithRoute(path, createResponse) {
  const services = createProductServices();
  services.http.stubRoute(path, createResponse);
  await renderProducts(services);
  await openTopic();
}

const openTopicWithProduct = (overrides) =>
  openTopicWithRoute('/products/local', () => buildProduct({ text: PRODUCT_TEXT, ...overrides }));

it('renders the risk at the selected place', async () => {
  const outlook = buildOutlook();
  const { source, fetchedAt } = outlook;

  await openTopicWithRoute('/outlooks', () => ({
    source,
    fetchedAt,
    isInCoverageArea: true,
    outlooks: [outlook],
  }));

  expect(await screen.findByText('Enhanced risk, level 3 of 5')).toBeOnTheScreen();
});

it('shows the lead of a text in its row', async () => {
  await openTopicWithProduct({});

  expect(await screen.findByText(PRODUCT_TEXT.lead)).toBeOnTheScreen();
});

it('warns that the lead of a local product is for an outdated position', async () => {
  const place = { ...KANSAS_CITY, id: CURRENT_LOCATION_ID, coordinates: null };
  const services = createProductServices([place]);
  services.location.permission = 'granted';
  await renderProducts(services);
  await openTopic();
  services.location.permission = 'denied';

  await act(() => services.system.setForeground(false));
  await act(() => services.system.setForeground(true));

  expect(await screen.findByText(/isn’t sharing its location/)).toBeOnTheScreen();
});

it('renders the product of a series that a row describes', async () => {
  await openTopicWithProduct({});

  expect(await screen.findByText(/^Day 1 · Issued \d+ min ago/)).toBeOnTheScreen();
});

it('replaces the lead of an overdue product with a badge', async () => {
  await openTopicWithProduct({ overdueAt: PAST_TIME });

  expect(await screen.findByText('Older than usual')).toBeOnTheScreen();
  expect(screen.queryByText(PRODUCT_TEXT.lead)).toBeNull();
});

it('does not present a stale not_issued status as current', async () => {
  await openTopicWithProduct({ status: 'not_issued', text: null, fetchedAt: PAST_TIME });

  expect(await screen.findByText('Not issued when last checked')).toBeOnTheScreen();
});

it('shows no data offline for a product that is not stored', async () => {
  const { connectivity } = await renderProducts(createProductServices());
  await openTopic();
  await screen.findAllByText(/Issued \d/);

  await act(() => connectivity.setOnline(false));

  expect(screen.getAllByText(/No data yet – connect to load/)).toHaveLength(2);
});

it('does not store the products that a topic only lists', async () => {
  const { storage } = await renderProducts(createProductServices());

  await openTopic();

  expect(await screen.findAllByText(/Issued \d/)).toHaveLength(2);
  expect(storage.cache.getKeys().filter((key) => key.includes('productId'))).toEqual([]);
});
