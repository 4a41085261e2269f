import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@Constants/durations';
import { pressControl } from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import {
  buildProduct,
  createProductServices,
  openTopic,
  PRODUCT_TEXT,
} from '@Dev/testing/productFixtures';
import { renderProducts } from '@Dev/testing/productScreens';
import { restartScreen } from '@Dev/testing/renderScreen';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';

async function openDiscussion(services = createProductServices()) {
  await renderProducts(services);
  await openTopic();
  await pressControl(/Local discussion/);
  return services;
}

async function openDiscussionWithResponse(createResponse) {
  const services = createProductServices();
  services.http.stubRoute('/products/local', createResponse);
  await openDiscussion(services);
}

it('renders provider markup as text', async () => {
  await openDiscussion();

  expect(await screen.findByText('Storms <b>likely</b>.')).toBeOnTheScreen();
});

it('shows the issue time and the source in one line', async () => {
  await openDiscussion();

  expect(
    await screen.findByText(/^Issued 1:20 PM · NOAA center · Unofficial view$/),
  ).toBeOnTheScreen();
});

it.each([
  [0, true],
  [1, false],
])('shows %i update times when isOnline is %p', async (expectedCount, isOnline) => {
  const { connectivity } = await openDiscussion();
  await screen.findByText('Today');

  await act(() => connectivity.setOnline(isOnline));

  expect(screen.queryAllByText(/Updated/)).toHaveLength(expectedCount);
});

it.each([
  ['2027-05-15T12:00:00Z', 'For 11:30 AM to Sat 7:00 AM'],
  ['2027-05-14T18:00:00Z', 'For a period that ended 1:00 PM'],
])('shows a validity that ends at %s as "%s"', async (endsAt, expectedText) => {
  const validity = { startsAt: '2027-05-14T16:30:00Z', endsAt };
  const sections = [{ title: null, blocks: [{ kind: 'note', text: 'Valid', validity }] }];

  await openDiscussionWithResponse(() => buildProduct({ text: { ...PRODUCT_TEXT, sections } }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('sends only the grid point for a local product', async () => {
  const { http } = await openDiscussion();

  expect(http.getRequestUrls('/products/local').at(-1).search).toBe('?grid=39.1%2C-94.6');
});

it('warns that a local product is for an outdated position', async () => {
  const place = { ...KANSAS_CITY, id: CURRENT_LOCATION_ID, coordinates: null };
  const services = createProductServices([place]);
  services.location.permission = 'granted';
  await openDiscussion(services);
  services.location.permission = 'denied';

  await act(() => services.system.setForeground(false));
  await act(() => services.system.setForeground(true));

  expect(await screen.findByText(/isn’t sharing its location/)).toBeOnTheScreen();
});

it('switches to the original text', async () => {
  await openDiscussion();

  await pressControl('Show original');

  expect(screen.getByText('FXUS63 KEAX 141820')).toBeOnTheScreen();
});

it('lists the sections in the jump list', async () => {
  await openDiscussion();

  await pressControl('Sections');

  expect(await screen.findByRole('button', { name: /^Flying weather/ })).toBeOnTheScreen();
});

it('shares the text with its issue time and source', async () => {
  const { share } = await openDiscussion();
  await screen.findByText('Today');

  await pressControl('Share');

  expect(share.sharedTexts[0]).toMatch(/2027-05-14 18:20 UTC[^]*• IFR in storms[^]*Unofficial/);
});

it('shows an opened product offline after a restart, marked as overdue', async () => {
  const services = await openDiscussion();
  await screen.findByText('Today');
  await act(() => services.connectivity.setOnline(false));
  jest.setSystemTime(Date.now() + 20 * HOUR_MS);

  await restartScreen();
  await openTopic();
  await pressControl(/Local discussion.*Saved/);

  expect(screen.getByText('IFR in storms.')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(/^Older than usual/)).toBeOnTheScreen();
});

it('lists a pinned product after a restart', async () => {
  await openDiscussion();

  await pressControl('Pin');
  await restartScreen();

  expect(await screen.findByText('Local discussion')).toBeOnTheScreen();
});

it.each([
  ['not_issued', 'Not currently issued'],
  ['not_offered', 'Not offered for this place'],
])('shows the message for status %s', async (status, expectedMessage) => {
  await openDiscussionWithResponse(() => buildProduct({ status }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('renders the provider when it fails', async () => {
  const body = JSON.stringify({ code: 'provider_unavailable' });

  await openDiscussionWithResponse(() => new Response(body, { status: 503 }));

  expect(await screen.findByText(/^NOAA center isn’t responding/)).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('does not request a local product without a place', async () => {
  const { http } = await openDiscussion(createProductServices([]));

  expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  expect(http.getRequestUrls('/products/local')).toEqual([]);
});
