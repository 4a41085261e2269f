import { screen } from '@testing-library/react-native';

import { buildOutlook } from '@Dev/testing/outlookFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';

import { Alerts } from '../Alerts';

async function renderAlerts({ isInCoverageArea }) {
  const services = createSeededServices();
  const outlook = buildOutlook();
  services.http.stubRoute('/outlooks', () => ({
    ...outlook,
    isInCoverageArea,
    outlooks: [outlook],
  }));
  await renderScreen({ Alerts }, { services });
}

it('renders the highest risk of an outlook', async () => {
  await renderAlerts({ isInCoverageArea: true });

  expect(screen.getByText('Enhanced risk today')).toBeOnTheScreen();
});

it('omits the rows outside the coverage area', async () => {
  await renderAlerts({ isInCoverageArea: false });

  expect(screen.queryByText('Severe storm risk')).toBeNull();
});
