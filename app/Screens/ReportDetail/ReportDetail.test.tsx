import { screen, within } from '@testing-library/react-native';

import { buildMetar, buildTaf, buildTafPeriod } from '@Dev/testing/aviationFixtures';
import { createAviationServices, openAviation } from '@Dev/testing/aviationServices';
import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';

import { ReportDetail } from './ReportDetail';

const getExplanation = () => screen.getByTestId('group-explanation');

async function openMetar(overrides = {}) {
  const services = await openAviation(createAviationServices({ metar: buildMetar(overrides) }));
  await pressControl(/^Decode METAR/);
  return services;
}

it('opens on the group that decides the category, without a request', async () => {
  const { http } = await openMetar();

  expect(screen.getByRole('radio', { name: 'OVC008' })).toBeChecked();
  expect(getExplanation()).toHaveTextContent(/This is the ceiling. From 500 to 999 ft is IFR./);
  expect(screen.getByText('1829Z · 12 min ago')).toBeOnTheScreen();
  expect(screen.queryByText('Correction')).toBeNull();
  expect(http.getRequestUrls('/aviation/decode')).toEqual([]);
});

it('links groups and table rows in both directions', async () => {
  await openMetar();

  await pressControl('4SM', 'radio');
  expect(screen.getByRole('button', { name: 'Visibility, 4 statute miles' })).toBeSelected();

  await pressControl('Remarks, Wind shift at 18:15 UTC');
  expect(screen.getByRole('radio', { name: 'WSHFT 1815' })).toBeChecked();
});

it('marks an unknown group and a missing element', async () => {
  await openMetar();

  await pressControl('XYZ, not decoded', 'radio');

  expect(getExplanation()).toHaveTextContent(/^Not decoded/);
  expect(screen.getByLabelText('Altimeter, Not reported')).toBeOnTheScreen();
});

it('marks a thunderstorm beside a VFR category', async () => {
  await openMetar({ category: 'VFR', weather: [{ code: 'VCTS', description: 'Thunderstorm' }] });

  expect(screen.getByLabelText('Thunderstorms')).toHaveTextContent(/TS$/);
});

it('shares the raw text', async () => {
  const { share } = await openMetar();

  await pressControl('Share');

  expect(share.sharedTexts).toEqual([buildMetar().raw]);
});

it('shows a report whose type and category are newer than the app', async () => {
  await openMetar({ type: 'SYNOP', category: 'VLIFR', ceilingCategory: 'VLIFR' });

  expect(screen.getByRole('heading', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Clouds, Overcast at 800 ft')).toBeOnTheScreen();
});

it('shows a TAF period with the values that it inherits', async () => {
  await openAviation();

  await pressControl(/^Decode TAF/);

  await pressControl(/^2 PM to 5 PM.*Temporarily.*1900Z to 2200Z/);

  const period = within(screen.getByTestId('report-section'));
  expect(period.getByLabelText('Clouds, Overcast at 800 ft')).toBeOnTheScreen();
  expect(period.getByText('LIFR, because visibility is below 1 sm')).toBeOnTheScreen();
});

it('marks a TAF period that has ended', async () => {
  const periods = [buildTafPeriod('BASE', [0, 0.5]), buildTafPeriod('FM', [0.5, 24])];
  await openAviation(createAviationServices({ taf: buildTaf({ periods }) }));

  await pressControl(/^Decode TAF/);

  expect(screen.getByRole('button', { name: /Ended/ })).toHaveTextContent(/^1 PM to 1:30 PM/);
});

it('shows the groups of a split TEMPO in each of its parts', async () => {
  const continuation = buildTafPeriod('TEMPO', [4, 6], { continuedPeriodIndex: 1 });
  const taf = buildTaf({ periods: [...buildTaf().periods, continuation] });
  await openAviation(createAviationServices({ taf }));

  await pressControl(/^Decode TAF/);
  await pressControl(/^5 PM to 7 PM/);

  expect(screen.getByRole('radio', { name: '1/2SM' })).toBeOnTheScreen();
});

it('expands a TAF period that has an undecoded group', async () => {
  const { groups } = buildTaf();
  const undecodedGroup = { ...groups.at(-1), text: 'XYZ', decodedText: null };
  await openAviation(
    createAviationServices({ taf: buildTaf({ groups: [...groups, undecodedGroup] }) }),
  );

  await pressControl(/^Decode TAF/);

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/^2 PM to 5 PM/);
});

it('counts, marks and explains validation errors', async () => {
  await openMetar({
    validationErrors: [
      { code: 'gust_below_wind', groupIndexes: [3], message: 'The gust is too low.' },
      { code: 'missing_group', groupIndexes: [], message: 'The altimeter is missing.' },
    ],
  });

  expect(screen.getByText('2 problems')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '22014G24KT, has a problem' })).toBeOnTheScreen();
  expect(screen.getByTestId('validation-card')).toHaveTextContent(/22014G24KTThe gust is too low/);
});

it('renders no edit button for a provider’s report', async () => {
  await openMetar();

  expect(screen.queryByRole('button', { name: 'Edit the report' })).toBeNull();
});

it('opens a stored report that has no validationErrors', async () => {
  await openMetar({ validationErrors: undefined });

  expect(screen.getByRole('radio', { name: 'OVC008' })).toBeChecked();
});

it('shows the raw text when the server finds no report in it', async () => {
  const services = createAviationServices();
  const validationErrors = [{ code: 'no_report_found', groupIndexes: [], message: 'No report.' }];
  services.http.stubRoute('/aviation/decode', () => buildMetar({ validationErrors }));

  await renderScreen({ ReportDetail }, { services, params: { raw: 'SENSOR OUTAGE' } });

  expect(await screen.findByText(/^Echotop can’t decode this report/)).toBeOnTheScreen();
  expect(screen.getByText('SENSOR OUTAGE')).toBeOnTheScreen();
});
