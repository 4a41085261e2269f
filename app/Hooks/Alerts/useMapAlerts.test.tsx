import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { AppProviders } from '@Contexts/AppProviders';
import { createFakeServices } from '@Dev/fakes/createFakeServices';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { advanceTime } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { useMapAlerts } from './useMapAlerts';

it('returns the stored polygon of a place that is selected offline', async () => {
  const services = createFakeServices();
  services.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert({ id: 'stored' })]));
  const { result, rerender } = await renderHook(
    ({ lat, lon }) => useMapAlerts({ west: lon, south: lat, east: lon, north: lat }, { lat, lon }),
    {
      initialProps: KANSAS_CITY.coordinates,
      wrapper: ({ children }) => (
        <AppProviders services={services}>
          <NavigationContainer>{children}</NavigationContainer>
        </AppProviders>
      ),
    },
  );
  await advanceTime(0);
  services.http.stubRoute('/alerts', () => buildAlertsResponse());
  services.http.stubRoute('/alerts/map', () => buildAlertsResponse());
  await rerender(HARBOR.coordinates);
  await advanceTime(0);
  await act(() => services.connectivity.setOnline(false));

  await rerender(KANSAS_CITY.coordinates);
  await advanceTime(0);

  expect(result.current.polygons.map(({ id }) => id)).toEqual(['stored']);
});
