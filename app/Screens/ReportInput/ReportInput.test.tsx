import { fireEvent, screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildMetar, buildTaf } from '@Dev/testing/aviationFixtures';
import { createAviationServices } from '@Dev/testing/aviationServices';
import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import { PastedReports } from '@Screens/ReportDetail/PastedReports';
import { ReportDetail } from '@Screens/ReportDetail/ReportDetail';

import { ReportInput } from './ReportInput';

const getField = () => screen.getByLabelText('METAR, SPECI, TAF, PIREP or AIREP');

const buildResponse = (reports, ignoredTexts = []) => ({ ...reports[0], reports, ignoredTexts });

async function submitReport(text, response = buildResponse([buildMetar()])) {
  const services = createAviationServices();
  services.http.stubRoute('/aviation/decode', () => response);
  await renderScreen({ ReportInput, PastedReports, ReportDetail }, { services });
  await fireEvent.changeText(getField(), text);
  await pressControl('Decode report');
  return services;
}

it('decodes pasted text, and does not credit it to the provider', async () => {
  const { http } = await submitReport(' kmci 141829z\n4sm ovc008 ');

  expect(await screen.findByText('Text you entered · Unofficial view')).toBeOnTheScreen();
  const request = http.requests.find(({ method }) => method === 'POST');
  expect((await request.json()).raw).toBe('kmci 141829z\n4sm ovc008');
});

it.each([
  ['Paste or type a report first.', ' \n'],
  ['You can decode up to 4,000 characters. This text has 4,001.', 'A'.repeat(4001)],
])('renders "%s" without a request', async (expectedMessage, text) => {
  const { http } = await submitReport(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(http.getRequestUrls('/aviation/decode')).toEqual([]);
});

it.each([
  [
    /^No report found in this text. Enter a METAR/,
    {
      ...buildMetar(),
      validationErrors: [{ code: 'no_report_found', groupIndexes: [], message: 'No report.' }],
      reports: [],
      ignoredTexts: ['NICE DAY'],
    },
  ],
  [/^The text couldn’t be decoded right now/, createUnavailableResponse()],
])('keeps the text and says %s at the field', async (expectedMessage, response) => {
  await submitReport('nice day', response);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getField()).toHaveDisplayValue('nice day');
});

it('validates the field again after Clear', async () => {
  await submitReport('nice day', createUnavailableResponse());
  await screen.findByRole('alert');
  await pressControl('Clear text');

  await pressControl('Decode report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Paste or type a report first.');
});

it('discloses ignored text', async () => {
  await submitReport('elev 6160 ft KMCI', buildResponse([buildMetar()], ['ELEV 6160 FT']));

  expect(await screen.findByText('ELEV 6160 FT')).toBeOnTheScreen();
});

it('returns to the text from one of several reports', async () => {
  await submitReport('two reports', buildResponse([buildMetar(), buildTaf()]));
  await pressControl(/KMCI forecast/);

  await pressControl('Edit the report');

  expect(getField()).toHaveDisplayValue('two reports');
});
