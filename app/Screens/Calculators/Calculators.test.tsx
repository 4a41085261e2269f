import { fireEvent, screen } from '@testing-library/react-native';

import { buildMetar } from '@Dev/testing/aviationFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { i18n } from '@Locales/i18n';
import { personalLimitsStore } from '@Stores/personalLimitsStore';

import { Calculators } from './Calculators';

const WIND = buildMetar().wind;
const METAR = buildMetar();

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const openCalculators = () => renderScreen({ Calculators });

function stubStation(
  { http },
  { metar = METAR, headingReference = 'true', variationDeg = 2 } = {},
) {
  const sourced = { source: 'AWC', fetchedAt: new Date() };
  const ends = [
    { designator: '01', headingDeg: 10, headingReference },
    { designator: '19', headingDeg: 190, headingReference },
  ];
  http.stubRoute('/aviation', () => ({
    ...sourced,
    stations: [{ icao: 'KMCI', metar }],
    notFoundIds: [],
    unavailableIds: [],
  }));
  http.stubRoute('/aviation/runways', () => ({
    ...sourced,
    stationId: 'KMCI',
    elevationM: 313,
    magneticVariationDeg: variationDeg,
    runways: [{ id: '01/19', ends }],
  }));
}

async function fillFromStation(controlName = 'Fill from station', role = 'button') {
  await pressControl(controlName, role);
  await fireEvent.changeText(
    await screen.findByLabelText(i18n.t('aviation:picker.searchLabel')),
    'kmci',
  );
  await pressControl(/KMCI/);
  await advanceTime(1000);
}

it('computes the crosswind from typed values', async () => {
  await openCalculators();

  await fillField('Runway heading', '190');
  await fillField('Wind direction', '160');
  await fillField('Wind speed', '14');

  expect(screen.getByLabelText('Crosswind from left, 7 kt')).toBeOnTheScreen();
});

it('hides the error of an incomplete heading until blur', async () => {
  await openCalculators();
  await fireEvent(screen.getByLabelText('Runway heading'), 'focus');

  await fillField('Runway heading', '19');
  expect(screen.queryByRole('alert')).toBeNull();

  await fireEvent(screen.getByLabelText('Runway heading'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter three digits/);
});

it('enters a negative value with the sign button', async () => {
  await openCalculators();
  await pressControl('Humidity', 'radio');
  await fillField('Temperature', '2,5');

  await pressControl('Change the sign of Temperature');

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('-2,5');
});

it('fills the runway that faces the wind', async () => {
  stubStation(await openCalculators());

  await fillFromStation();

  expect(screen.getByRole('radio', { name: /^19, Cross .* kt, Head .* kt$/ })).toBeChecked();
  expect(screen.getByLabelText('Headwind, 12 kt, 21 kt in gusts')).toBeOnTheScreen();
});

it('shows the worst case of a variable wind, and selects no runway', async () => {
  const wind = { ...WIND, directionDeg: null, isVariable: true };
  stubStation(await openCalculators(), { metar: { ...METAR, wind } });

  await fillFromStation();

  expect(screen.getByLabelText('Crosswind up to, 14 kt, 24 kt in gusts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Runway heading')).toHaveDisplayValue('');
});

it.each([
  [{ ...WIND, variableFromDeg: 180, variableToDeg: 250 }, /crosswind can reach 21 kt/],
  [null, /wind is missing/],
])('explains the reported wind %j', async (wind, expectedText) => {
  stubStation(await openCalculators(), { metar: { ...METAR, wind } });

  await fillFromStation();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('marks a crosswind that exceeds the limit only within the reported range', async () => {
  const services = createSeededServices();
  seedStore(services, personalLimitsStore, { day: { crosswind: 15 } });
  const wind = { ...WIND, variableFromDeg: 180, variableToDeg: 250 };
  stubStation(await renderScreen({ Calculators }, { services }), { metar: { ...METAR, wind } });

  await fillFromStation();

  expect(screen.getByText(/can reach 21 kt.*Beyond your crosswind limit/)).toBeOnTheScreen();
});

it.each([
  [{ ...WIND, variableFromDeg: 180, variableToDeg: 250 }, /crosswind can reach/],
  [{ ...WIND, directionDeg: null, isVariable: true }, /wind is variable/],
  [{ ...WIND, directionDeg: null }, /wind is missing/],
])('removes the notice about the wind %j when a direction is typed', async (wind, noticeText) => {
  stubStation(await openCalculators(), { metar: { ...METAR, wind } });
  await fillFromStation();
  const notice = screen.getByText(noticeText);

  await fillField('Wind direction', '190');

  expect(notice).not.toBeOnTheScreen();
});

it('keeps the value of the unit converter while another calculator is shown', async () => {
  await openCalculators();
  await pressControl('Units', 'radio');
  await fillField('Value', '120');

  await pressControl('Humidity', 'radio');
  await pressControl('Units', 'radio');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('120');
});

it('marks a fill as edited after a value is typed', async () => {
  stubStation(await openCalculators());
  await fillFromStation();

  await fillField('Wind speed', '5');

  expect(screen.getByText(/^Filled from KMCI .* edited$/)).toBeOnTheScreen();
});

it('replaces edited values when a station is chosen again', async () => {
  stubStation(await openCalculators());
  await fillFromStation();
  await fillField('Wind speed', '5');

  await fillFromStation('Change', 'link');

  expect(screen.getByLabelText('Wind speed')).toHaveDisplayValue('14');
});

it('converts both filled directions when the reference changes', async () => {
  stubStation(await openCalculators());
  await fillFromStation();

  await pressControl('Magnetic north', 'radio');

  expect(screen.getByLabelText('Runway heading')).toHaveDisplayValue('188');
  expect(screen.getByLabelText('Wind direction')).toHaveDisplayValue('218');
});

it.each([
  [14, '204'],
  [null, ''],
])(
  'fills a magnetic runway heading with variation %s as %j true',
  async (variationDeg, expectedText) => {
    stubStation(await openCalculators(), { headingReference: 'magnetic', variationDeg });

    await fillFromStation();

    expect(screen.getByLabelText('Wind direction')).toHaveDisplayValue('220');
    expect(screen.getByLabelText('Runway heading')).toHaveDisplayValue(expectedText);
  },
);

it('marks values from a stale report', async () => {
  stubStation(await openCalculators(), { metar: { ...METAR, observedAt: '2027-05-14T16:00:00Z' } });

  await fillFromStation();

  expect(screen.getByText(/^Stale/)).toBeOnTheScreen();
});

it('keeps typed values when the station cannot be loaded', async () => {
  await openCalculators();
  await fillField('Wind speed', '9');

  await fillFromStation();

  expect(screen.getByText(/KMCI report couldn’t be loaded/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind speed')).toHaveDisplayValue('9');
});

it('renders the cause of a failed fill', async () => {
  const { http } = await openCalculators();
  http.stubRoute('/aviation', () => new Response(null, { status: 429 }));

  await fillFromStation();

  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
});

it('renders the cause of a failed station search', async () => {
  const { http } = await openCalculators();
  http.stubRoute('/aviation/stations', () => new Response(null, { status: 429 }));

  await pressControl('Fill from station');
  await fillField(i18n.t('aviation:picker.searchLabel'), 'Kansas City');
  await advanceTime(1000);

  expect(await screen.findByText(/^Too many requests.*enter a station ID/)).toBeOnTheScreen();
});
