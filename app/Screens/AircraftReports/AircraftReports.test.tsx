import { screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildMetar, buildReportText } from '@Dev/testing/aviationFixtures';
import {
  buildAviationResponse,
  createAviationServices,
  openAviation,
} from '@Dev/testing/aviationServices';
import { pressControl } from '@Dev/testing/interactions';

const URGENT_PIREP = {
  ...buildMetar({ type: 'PIREP', isUrgent: true, altitudeFt: 8000, aircraft: 'B737' }),
  ...buildReportText([
    ['UUA', 'report_type', 'Urgent pilot report'],
    ['/TB SEV', 'turbulence', 'Turbulence: severe'],
  ]),
  lat: 39.1,
  lon: -95.1,
  distanceNm: 20.2,
  bearingDeg: 239,
};

const buildReportList = (reports) =>
  buildAviationResponse({ stationId: 'KMCI', radiusNm: 100, reports });

async function openWithReports(handleRequest) {
  const services = createAviationServices();
  services.http.stubRoute('/aviation/pireps', handleRequest);
  return openAviation(services);
}

it('lists distance, bearing, altitude and age, and opens the detail', async () => {
  await openWithReports(() => buildReportList([URGENT_PIREP]));

  await pressControl(/1 urgent · 1 within 100 nm/);

  expect(await screen.findByText('20 nm SW · 8,000 ft')).toBeOnTheScreen();
  expect(screen.getByText('12 min ago · Bearing 239° true · B737')).toBeOnTheScreen();
  await pressControl(/Urgent/);
  expect(screen.getByLabelText('Turbulence, Severe')).toBeOnTheScreen();
});

it.each([
  ['20 nm SW · Reported during descent', ['/FLDURD', 'altitude', 'Reported during descent']],
  ['Not decoded: RIME', ['RIME', 'unknown', null]],
])('summarizes a report as "%s"', async (expectedText, groupRow) => {
  const report = { ...URGENT_PIREP, ...buildReportText([groupRow]), altitudeFt: null };
  await openWithReports(() => buildReportList([report]));

  await pressControl(/^Pilot reports/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('renders a button for a larger radius when there is no report', async () => {
  const { http } = await openAviation();
  await pressControl(/^Pilot reports/);

  await pressControl('Search within 200 nm');

  expect(await screen.findByText('No pilot reports within 200 nm')).toBeOnTheScreen();
  expect(http.getRequestUrls('/aviation/pireps').pop().search).toBe('?stationId=KMCI&radiusNm=200');
});

it('does not present a failure as an absence of reports', async () => {
  await openWithReports(createUnavailableResponse);

  await pressControl(/^Pilot reports.*Unavailable/);

  expect(await screen.findByText('No data yet – connect to load')).toBeOnTheScreen();
});

it('renders the cause of a failure in the link', async () => {
  await openWithReports(() => new Response(null, { status: 429 }));

  expect(await screen.findByText(/^Too many requests/)).toBeOnTheScreen();
});
