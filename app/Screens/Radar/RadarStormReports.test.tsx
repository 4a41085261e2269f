import { screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { formatTestTime } from '@Dev/testing/alertFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { createRadarServices, renderRadar } from '@Dev/testing/radarScreen';
import { seedStore } from '@Dev/testing/seededServices';
import { radarStore } from '@Stores/radarStore';

const REPORT = {
  id: 'hail',
  kind: 'hail',
  title: 'Hail',
  time: formatTestTime(-20),
  lat: 38.96,
  lon: -95.25,
  sizeIn: 1.75,
  location: 'Lawrence, KS',
  remark: 'Windows are broken.',
};

const buildResponse = (reports, isInCoverageArea = true) => ({
  source: 'NWS',
  fetchedAt: formatTestTime(0),
  isInCoverageArea,
  totalCount: reports.length,
  reports,
});

function renderReports(handler, areReportsVisible = true) {
  const services = createRadarServices();
  seedStore(services, radarStore, { areReportsVisible });
  services.http.stubRoute('/outlooks/storm-reports', handler);
  return renderRadar(services);
}

it('opens a report from its marker', async () => {
  await renderReports(() => buildResponse([REPORT]));

  await pressControl('Hail, 1.75 in, Lawrence, KS');

  expect(await screen.findByText('Windows are broken.')).toBeOnTheScreen();
});

it.each([
  ['Storm reports may be missing', createUnavailableResponse],
  ['No storms reported in this part of the US in 24 hours', () => buildResponse([])],
  ['Storm reports cover only the US', () => buildResponse([], false)],
])('explains a map without markers with "%s"', async (expected, handler) => {
  await renderReports(handler);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('makes no request while the overlay is off', async () => {
  const { http } = await renderReports(createUnavailableResponse, false);

  expect(http.getRequestUrls('/outlooks/storm-reports')).toEqual([]);
});
