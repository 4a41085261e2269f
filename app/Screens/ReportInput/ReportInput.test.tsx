import { fireEvent, screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildMetar, buildReportText } from '@Dev/testing/aviationFixtures';
import { createAviationServices, openAviation } from '@Dev/testing/aviationServices';
import { pressControl } from '@Dev/testing/interactions';

const getField = () => screen.getByLabelText('METAR, SPECI, TAF, PIREP or AIREP');

async function submitReport(text, response = buildMetar()) {
  const services = createAviationServices();
  services.http.stubRoute('/aviation/decode', () => response);
  await openAviation(services, []);
  await pressControl(/Decode$/);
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
  ['A report can have up to 4,000 characters. This text has 4,001.', 'A'.repeat(4001)],
])('says "%s" without a request', async (expectedMessage, text) => {
  const { http } = await submitReport(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(http.getRequestUrls('/aviation/decode')).toEqual([]);
});

it('gives no category to text that is not a report', async () => {
  const reportText = buildReportText([
    ['NICE', 'station', 'Station NICE'],
    ['DAY', 'unknown', null],
  ]);

  await submitReport('nice day', buildMetar(reportText));

  expect(await screen.findByText(/^This doesn’t look like a METAR/)).toBeOnTheScreen();
  expect(screen.queryByText('Category')).toBeNull();
});

it('keeps the text when the server fails', async () => {
  await submitReport('KMCI 4SM', createUnavailableResponse());
  expect(await screen.findByText('Connect to decode this report')).toBeOnTheScreen();

  await pressControl('Back');

  expect(getField()).toHaveDisplayValue('KMCI 4SM');
});
