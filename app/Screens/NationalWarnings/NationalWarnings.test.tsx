import { screen } from '@testing-library/react-native';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';

import { NationalWarnings } from './NationalWarnings';
import { groupWarnings } from './warningGroups';
import { WarningMap } from './WarningMap';

const STORM = buildAlert({ id: 'storm' });
const TORNADO = buildAlert({ id: 'tornado', event: 'Tornado Warning', severity: 'Extreme' });

async function renderWarnings(alerts, overrides) {
  const services = createSeededServices();
  const warnings = alerts.map((alert) => ({ ...alert, bbox: '-95,39,-94,40' }));
  services.http.stubRoute('/alerts/warnings', () =>
    buildAlertsResponse([], { warnings, ...overrides }),
  );
  services.http.stubRoute('/alerts/map', () => buildAlertsResponse(alerts));
  return renderScreen({ NationalWarnings, WarningMap }, { services });
}

it('groups by type and orders by threat', () => {
  const flood = buildAlert({ id: 'flood', event: 'Flood Warning', damageThreat: 'considerable' });
  const destructiveStorm = buildAlert({ id: 'destructive', damageThreat: 'destructive' });

  const groups = groupWarnings([STORM, flood, destructiveStorm, TORNADO]);

  expect(groups.map(({ warnings }) => warnings.map(({ id }) => id))).toEqual([
    ['tornado'],
    ['destructive', 'storm'],
    ['flood'],
  ]);
});

it('filters by type', async () => {
  await renderWarnings([STORM, TORNADO]);

  await pressControl('Tornado · 1', 'radio');

  expect(screen.getByTestId('alert-row')).toHaveTextContent(/Tornado Warning/);
});

it('opens a warning on the map', async () => {
  const { map } = await renderWarnings([TORNADO]);

  await pressControl(/Tornado Warning/);
  await screen.findByTestId('map');

  expect(map.getLatestMap().camera.center).toEqual({
    lat: expect.closeTo(39.15),
    lon: expect.closeTo(-94.65),
  });
});

it('does not report a listed warning without a polygon as ended', async () => {
  await renderWarnings([{ ...TORNADO, polygon: null }]);

  await pressControl(/Tornado Warning/);

  expect(await screen.findByText(/area isn’t available yet/)).toBeOnTheScreen();
});

it('does not report an incomplete empty list as no warnings', async () => {
  await renderWarnings([], { isComplete: false });

  expect(screen.getByText('Alerts could not be checked.')).toBeOnTheScreen();
});
