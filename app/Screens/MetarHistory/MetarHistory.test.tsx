import { screen } from '@testing-library/react-native';

import { buildMetar } from '@Dev/testing/aviationFixtures';
import {
  buildAviationResponse,
  createAviationServices,
  openAviation,
} from '@Dev/testing/aviationServices';
import { pressControl } from '@Dev/testing/interactions';

it('requests earlier reports only on demand, for the chosen span', async () => {
  const services = createAviationServices();
  const reports = [buildMetar({ observedAt: '2027-05-14T15:53:00Z' })];
  services.http.stubRoute('/aviation/history', () => buildAviationResponse({ reports }));
  const getRequestedHours = () =>
    services.http.getRequestUrls('/aviation/history').map((url) => url.searchParams.get('hours'));
  await openAviation(services);
  expect(getRequestedHours()).toEqual([]);

  await pressControl(/^Earlier reports/);
  await pressControl('24 h', 'radio');

  expect(await screen.findByText('1553Z')).toBeOnTheScreen();
  expect(getRequestedHours()).toEqual(['6', '24']);
});
