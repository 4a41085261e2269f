import { screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { buildArea, buildDay, buildOutlook } from '@Dev/testing/outlookFixtures';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';

import { Dashboard } from '../Dashboard';

const buildLayers = (level) => [{ kind: 'category', areas: [buildArea('level', level)] }];

async function renderDashboard(todayLevel, tomorrowLevel) {
  const services = createSeededServices();
  const outlook = buildOutlook([
    buildDay({ layers: buildLayers(todayLevel) }),
    buildDay({
      layers: buildLayers(tomorrowLevel),
      date: '2027-05-15',
      validTo: '2027-05-16T12:00:00Z',
    }),
  ]);
  seedStore(services, dashboardStore, createLayout(['outlook']));
  services.http.stubRoute('/outlooks', () => ({
    ...outlook,
    isInCoverageArea: true,
    outlooks: [outlook],
  }));
  await renderScreen({ Dashboard }, { services, isTab: true });
}

it('opens the day with the highest risk and mentions an earlier one', async () => {
  await renderDashboard(2, 4);

  await pressControl('Severe storm risk tomorrow, level 4 of 5. Moderate · level 2 today');

  expect(getRequestedRoute()).toEqual({
    name: 'Outlook',
    params: { hazard: 'severe', date: '2027-05-15' },
  });
});

it('is absent for thunderstorms that are not severe', async () => {
  await renderDashboard(0, 0);

  expect(screen.queryByText(/risk/)).toBeNull();
});
