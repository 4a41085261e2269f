import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  advanceTime,
  openDeepLink,
  pressControl,
  REQUEST_CHAIN_DURATION_MS,
} from '@Dev/testing/interactions';
import { createProductServices, openTopic } from '@Dev/testing/productFixtures';
import { renderApp, restartApp } from '@Dev/testing/renderApp';
import { seedStore } from '@Dev/testing/seededServices';
import { pinnedProductsStore } from '@Stores/pinnedProductsStore';

async function openWithPin(productId, services = createProductServices()) {
  seedStore(services, pinnedProductsStore, { productIds: [productId] });
  await openDeepLink(await renderApp(services), 'products');
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
  return services;
}

async function reopenOffline(services) {
  await act(() => services.connectivity.setOnline(false));
  await restartApp(services);
  await openDeepLink(services, 'products');
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
}

it('renders the place that a pinned local product describes', async () => {
  await openWithPin('local');

  expect(screen.getByText('Kansas City')).toBeOnTheScreen();
});

it('stores a pinned product that only its row has downloaded', async () => {
  await reopenOffline(await openWithPin('local'));

  await pressControl(/Local discussion.*Saved/);

  expect(screen.getByText('IFR in storms.')).toBeOnTheScreen();
});

it('opens the first product of a series for a pin that stores the series ID', async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  await openWithPin('day1');

  await pressControl(/Storm risk.*Day 1/);

  expect(screen.getByRole('button', { name: 'Unpin' })).toBeOnTheScreen();
});

it.each([
  [1, true],
  [0, false],
])('shows %i Saved badges when Image.prefetch resolves to %p', async (expectedCount, isCached) => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const services = await openWithPin('day1');
  prefetch.mockResolvedValue(isCached);

  await reopenOffline(services);

  expect(screen.queryAllByText('Saved')).toHaveLength(expectedCount);
});

it('renders the provider in the row of a product whose provider fails', async () => {
  const services = createProductServices();
  const body = JSON.stringify({ code: 'provider_unavailable' });
  services.http.stubRoute('/products/local', () => new Response(body, { status: 503 }));

  await openWithPin('local', services);

  expect(screen.getByText('NOAA center isn’t responding')).toBeOnTheScreen();
});

it('leaves a product unpinned when the write fails', async () => {
  const { storage } = await renderApp(createProductServices());
  await openTopic();
  await pressControl(/Local discussion/);
  jest.spyOn(storage.userData, 'setItem').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await pressControl('Pin');

  expect(screen.getByRole('button', { name: 'Pin' })).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});
