import { screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { pressControl } from '@Dev/testing/interactions';
import { buildArea, buildDay, buildOutlook } from '@Dev/testing/outlookFixtures';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';

import { Dashboard } from '../Dashboard';

const buildLayers = (level) => [{ kind: 'category', areas: [buildArea('level', level)] }];

function buildResponse(todayLevel, tomorrowLevel, hazards = ['severe', 'rainfall']) {
  const outlook = buildOutlook([
    buildDay({ layers: buildLayers(todayLevel) }),
    buildDay({
      layers: buildLayers(tomorrowLevel),
      date: '2027-05-15',
      validTo: '2027-05-16T12:00:00Z',
    }),
  ]);
  const outlooks = hazards.map((hazard) => ({ ...outlook, hazard }));
  return { ...outlook, isInCoverageArea: true, outlooks };
}

async function renderDashboard(getResponse) {
  const services = createSeededServices();
  seedStore(services, dashboardStore, createLayout(['outlook']));
  services.http.stubRoute('/outlooks', getResponse);
  await renderScreen({ Dashboard }, { services, isTab: true });
}

it('opens the day with the highest risk and mentions an earlier one', async () => {
  await renderDashboard(() => buildResponse(2, 4));

  await pressControl('Severe storm risk tomorrow, level 4 of 5. Moderate · level 2 today');

  expect(getRequestedRoute()).toEqual({
    name: 'Outlook',
    params: { hazard: 'severe', date: '2027-05-15' },
  });
});

it.each([
  ['thunderstorms that are not severe', () => buildResponse(0, 0)],
  ['a place outside coverage', () => ({ ...buildResponse(0, 0, []), isInCoverageArea: false })],
])('is absent for %s', async (_, getResponse) => {
  await renderDashboard(getResponse);

  expect(screen.queryByText(/risk/)).toBeNull();
});

it.each([
  ['a failed request', createUnavailableResponse, 'Storm and flood risk'],
  [
    'a stale response',
    () => ({ ...buildResponse(0, 0), fetchedAt: '2027-05-14T12:00:00Z' }),
    'Storm and flood risk',
  ],
  ['a missing rainfall outlook', () => buildResponse(0, 0, ['severe']), 'Flood risk'],
])('reports %s as unchecked', async (_, getResponse, expectedSubject) => {
  await renderDashboard(getResponse);

  expect(await screen.findByText(`${expectedSubject} could not be checked`)).toBeOnTheScreen();
});
