import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { buildProduct, createProductServices, openTopic } from '@Dev/testing/productFixtures';
import { renderProducts } from '@Dev/testing/productScreens';
import { restartScreen } from '@Dev/testing/renderScreen';

async function openImage(services = createProductServices()) {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  await renderProducts(services);
  await openTopic();
  await pressControl(/Storm risk.*Day 1/);
  await screen.findByRole('img', { name: /Day 1/ });
}

async function swipeImage(translationX) {
  await act(() => fireGestureHandler(getByGestureTestId('pan'), [{ translationX }]));
  await advanceTime(100);
}

it('shows the next image of the series after a left swipe', async () => {
  await openImage();

  await swipeImage(-120);

  expect(await screen.findByRole('img', { name: /Day 2/ })).toBeOnTheScreen();
});

it('keeps the first image after a right swipe', async () => {
  await openImage();

  await swipeImage(120);

  expect(screen.getByRole('radio', { name: 'Day 1' })).toBeChecked();
});

it('pans instead of paging while zoomed', async () => {
  await openImage();
  await pressControl('Zoom in');
  await advanceTime(500);

  await swipeImage(-120);

  expect(screen.getByRole('radio', { name: 'Day 1' })).toBeChecked();
});

it('keeps the source footer in full screen', async () => {
  await openImage();

  await pressControl('Full screen');

  expect(screen.queryByRole('radio', { name: 'Day 1' })).toBeNull();
  expect(screen.getByText(/NOAA center · Unofficial view$/)).toBeOnTheScreen();
});

it.each([
  ['is loading', () => new Promise(() => undefined)],
  ['has failed', () => new Response('', { status: 503 })],
  ['is not issued', () => buildProduct({ status: 'not_issued' })],
])('exits full screen when the next product %s', async (_, createResponse) => {
  const services = createProductServices();
  services.http.stubRoute('/products/day2', createResponse);
  await openImage(services);
  await pressControl('Full screen');
  await swipeImage(-120);

  await pressControl('Exit full screen');

  expect(screen.getByRole('radio', { name: 'Day 2' })).toBeChecked();
});

it('opens the pinned product of a series after a restart', async () => {
  await openImage();
  await swipeImage(-120);
  await pressControl('Pin');
  await restartScreen();

  await pressControl(/Storm risk.*Day 2/);

  expect(screen.getByRole('radio', { name: 'Day 2' })).toBeChecked();
});

it('leaves the other products of a series unpinned', async () => {
  await openImage();
  await pressControl('Pin');

  await swipeImage(-120);

  expect(screen.getByRole('button', { name: 'Pin' })).toBeOnTheScreen();
});

it('retries an image that failed to load', async () => {
  await openImage();
  await fireEvent(screen.getByTestId('product-image'), 'error', { nativeEvent: {} });

  await pressControl('Try again');

  expect(screen.getByRole('img', { name: /Day 1/ })).toBeOnTheScreen();
});
