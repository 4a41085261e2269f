import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@Constants/durations';
import { createAviationServices } from '@Dev/testing/aviationServices';
import { pressControl } from '@Dev/testing/interactions';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { buildRoute, FLIGHT_PLAN } from '@Dev/testing/routeFixtures';

import { RouteWeather } from './RouteWeather';

async function openRoute() {
  const services = createAviationServices();
  services.http.stubRoute('/aviation/route', () => buildRoute());
  await renderScreen({ RouteWeather }, { services, params: { plan: FLIGHT_PLAN } });
  await screen.findByTestId('route-summary');
  return services;
}

it('renders the omissions and gives no verdict without findings', async () => {
  await openRoute();

  expect(screen.getByTestId('route-summary')).toHaveTextContent(
    /^Nothing flagged for 2:00 PM.*The decision is yours/,
  );
  expect(screen.getByText(/NOTAMs and flight restrictions are not included/)).toBeOnTheScreen();
});

it('renders the time zone of the arrival', async () => {
  await openRoute();

  expect(screen.getByText('KSTL · 4:00 PM your time · 2100Z')).toBeOnTheScreen();
});

it('changes the departure hour without a request', async () => {
  const { http } = await openRoute();

  await pressControl('7 PM, 1 finding', 'radio');

  expect(screen.getByText('1 thing to check for 7:00 PM')).toBeOnTheScreen();
  expect(http.getRequestUrls('/aviation/route').map(({ search }) => search)).toEqual([
    '?ids=KMKC%2CKSTL&altitudeFt=5500',
  ]);
});

it('shows a saved route offline with its age as a finding', async () => {
  const { connectivity } = await openRoute();
  await pressControl('Save the route');

  await act(() => connectivity.setOnline(false));
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);
  await restartScreen();

  expect(await screen.findByText('This weather was loaded 3 h ago')).toBeOnTheScreen();
});
