import { screen } from '@testing-library/react-native';

import { buildAlert, buildAlertsResponse, formatTestTime } from '@Dev/testing/alertFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { buildDay, buildOutlook } from '@Dev/testing/outlookFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';

import { Outlook } from './Outlook';

const UNAVAILABLE_DAY = buildDay({
  date: '2027-05-15',
  validTo: '2027-05-16T12:00:00Z',
  layers: [],
});

const NO_RISK_OUTLOOK = buildOutlook([buildDay({ layers: [{ kind: 'category', areas: [] }] })]);

async function renderOutlook(overrides, alerts = []) {
  const services = createSeededServices();
  const outlook = buildOutlook([buildDay(), UNAVAILABLE_DAY]);
  const response = { ...outlook, isInCoverageArea: true, outlooks: [outlook], ...overrides };
  services.http.stubRoute('/outlooks', () => response);
  services.http.stubRoute('/outlooks/map', () => outlook);
  services.http.stubRoute('/alerts', () => buildAlertsResponse(alerts));
  return renderScreen({ Outlook }, { services, params: { hazard: 'severe' } });
}

it('renders the level, the chances and the intensity for the place', async () => {
  await renderOutlook();

  expect(screen.getByText('Enhanced risk, level 3 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Damaging wind, 30%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tornado, <2%')).toBeOnTheScreen();
  expect(screen.getByText('Hail could be 2 in or larger.')).toBeOnTheScreen();
});

it.each([
  ['No severe storms expected', {}, []],
  ['An alert covers this place', {}, [buildAlert()]],
  ['Outlook out of date', { fetchedAt: formatTestTime(-21) }, []],
])('renders "%s" for a place outside the risk areas', async (expectedText, overrides, alerts) => {
  await renderOutlook({ outlooks: [NO_RISK_OUTLOOK], ...overrides }, alerts);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['0/5', '2027-05-14T16:25:00Z'],
  ['–', null],
])('renders %s for a day without areas whose issuedAt is %p', async (expectedText, issuedAt) => {
  const day = buildDay({ issuedAt, layers: [{ kind: 'category', areas: [] }] });

  await renderOutlook({ outlooks: [buildOutlook([day])] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('sends only the grid point', async () => {
  const { http } = await renderOutlook();

  expect([...http.getRequestUrls('/outlooks')[0].searchParams]).toEqual([['grid', '39.1,-94.6']]);
});

it('draws the areas of the selected layer', async () => {
  const { map } = await renderOutlook();

  await pressControl('Hail', 'radio');

  expect(map.getLatestMap().polygons.map(({ label }) => label)).toEqual([
    '15%',
    'Could be intense',
  ]);
});

it('renders the start of a first period that has not begun', async () => {
  const day = buildDay({ validFrom: '2027-05-15T12:00:00Z', validTo: '2027-05-16T12:00:00Z' });

  await renderOutlook({ outlooks: [buildOutlook([day])] });

  expect(screen.getByText(/^This outlook starts at Sat 7:00.*risk before then/)).toBeOnTheScreen();
});

it('shows an unavailable day without a map', async () => {
  await renderOutlook();

  await pressControl(/^tomorrow/, 'radio');

  expect(screen.getByText('Outlook unavailable')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

it.each([
  [true, 'Outlook unavailable'],
  [false, 'This outlook doesn’t cover this place'],
])(
  'shows no risk level without an outlook when isInCoverageArea is %s',
  async (isInCoverageArea, expected) => {
    await renderOutlook({ isInCoverageArea, outlooks: [] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
