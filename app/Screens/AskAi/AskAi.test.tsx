import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';
import { Guide } from '@Screens/Guide/Guide';
import { GuidePage } from '@Screens/GuidePage/GuidePage';
import { Privacy } from '@Screens/Privacy/Privacy';

import { AskAi } from './AskAi';

const QUESTION = 'Explain TEMPO.';
const ANSWER = {
  answer: 'It is a forecast.',
  isTruncated: false,
  remainingCount: 7,
  resetsAt: '2027-05-15T05:00:00Z',
};

const typeText = (text) => fireEvent.changeText(screen.getByLabelText('Text to send'), text);
const createErrorResponse = (status, code, headers) =>
  new Response(JSON.stringify({ code }), { status, headers });

const getRequests = (http, path) => http.requests.filter(({ url }) => url.endsWith(path));

function openAskAi(handleRequest = () => ANSWER, getProvider = () => ({ name: 'Example AI' })) {
  const services = createSeededServices([]);
  services.http.stubRoute('/ai', handleRequest);
  services.http.stubRoute('/ai/provider', getProvider);
  return renderScreen({ AskAi, Privacy }, { services, params: { text: QUESTION } });
}

it('shows the text of a guide section', async () => {
  await renderScreen({ Guide, GuidePage, AskAi });
  await pressControl(/Airport forecasts/);

  await userEvent.press(screen.getAllByRole('button', { name: /Ask AI/ })[0]);

  expect(screen.getByLabelText('Text to send')).toHaveDisplayValue(/Issue time and validity/);
});

it('renders the provider without sending the text or a device ID', async () => {
  const { http } = await openAskAi();

  expect(screen.getByText(/to Example AI, a third-party AI service/)).toBeOnTheScreen();
  expect(http.requests.map(({ method, url, headers }) => [method, url, [...headers]])).toEqual([
    ['GET', 'https://api.test/ai/provider', []],
  ]);
});

it.each([
  [/^AI help is unavailable/, () => createErrorResponse(503, 'ai_not_configured')],
  [/^Ask AI needs a connection/, () => Promise.reject(new TypeError('Network request failed'))],
])('is disabled with %s while the provider is unknown', async (expectedMessage, getProvider) => {
  await openAskAi(undefined, getProvider);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask AI' })).toBeDisabled();
});

it('links to the privacy policy and its web page', async () => {
  const { system } = await openAskAi();

  await pressControl('Privacy policy', 'link');
  await pressControl('Read this policy on the web', 'link');

  expect(system.openedUrls).toEqual(['https://api.test/privacy']);
});

it('sends exactly the edited text', async () => {
  const { http } = await openAskAi();

  await typeText(' What is a TAF? ');
  await pressControl('Ask AI');

  expect(await getRequests(http, '/ai')[0].json()).toEqual({ text: ' What is a TAF? ' });
});

it('labels the answer and shows the remaining count', async () => {
  await openAskAi();

  await pressControl('Ask AI');

  expect(await screen.findByText(ANSWER.answer)).toBeOnTheScreen();
  expect(screen.getByText('Unverified study help')).toBeOnTheScreen();
  expect(screen.getByText(/not for operational weather decisions/)).toBeOnTheScreen();
  expect(screen.getByText('7 of 20 left today')).toBeOnTheScreen();
});

it('persists the device ID', async () => {
  const services = await openAskAi();
  await pressControl('Ask AI');

  await restartScreen();
  await pressControl('Ask AI');

  const [firstId, secondId] = getRequests(services.http, '/ai').map(({ headers }) =>
    headers.get('X-Device-Id'),
  );
  expect(firstId).toHaveLength(36);
  expect(secondId).toBe(firstId);
});

it('rejects more than 4,000 characters', async () => {
  await openAskAi();

  await typeText('🌧'.repeat(4001));

  expect(screen.getByText('4,001 / 4,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask AI' })).toBeDisabled();
});

it("keeps the device's count when a shared limit is reached", async () => {
  await openAskAi(() => createErrorResponse(429, 'ai_shared_limit', { 'Retry-After': '9000' }));

  await pressControl('Ask AI');

  expect(await screen.findByText(/^Limit reached.*other people.*in 3 hours/)).toBeOnTheScreen();
  expect(screen.getByText('20 of 20 left today')).toBeOnTheScreen();
});

it('is disabled after a 429 until Retry-After has passed', async () => {
  await openAskAi(() => createErrorResponse(429, 'rate_limited', { 'Retry-After': '90' }));

  await pressControl('Ask AI');
  expect(await screen.findByRole('button', { name: 'Limit reached' })).toBeDisabled();
  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Ask AI' })).toBeEnabled();
});

it('shows the reset time after a 429', async () => {
  await openAskAi(() => createErrorResponse(429, 'rate_limited'));

  await pressControl('Ask AI');

  expect(await screen.findByText(/^No AI answers are left until .*12:00 AM/)).toBeOnTheScreen();
});

it.each([
  [/^AI help is unavailable/, () => createErrorResponse(503, 'ai_not_configured')],
  [/didn’t count toward your limit/, () => createErrorResponse(503, 'provider_unavailable')],
  [/^No answer arrived/, () => new Promise(() => undefined)],
])('shows %s, keeps the text and does not retry', async (expectedMessage, handleRequest) => {
  const { http } = await openAskAi(handleRequest);

  await typeText('What is a TAF?');
  await pressControl('Ask AI');
  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text to send')).toHaveDisplayValue('What is a TAF?');
  expect(getRequests(http, '/ai')).toHaveLength(1);
});

describe('Report this answer', () => {
  async function openReport() {
    const { http } = await openAskAi();
    http.stubRoute('/ai/reports', () => ({ status: 'received' }));
    await pressControl('Ask AI');
    await typeText('An edit that was never sent');
    await pressControl('Report this answer', 'link');
    return http;
  }

  it('shows the sent question and the answer before any request', async () => {
    const http = await openReport();

    const sheet = within(await screen.findByTestId('sheet'));
    expect(sheet.getByText(QUESTION)).toBeOnTheScreen();
    expect(sheet.getByText(ANSWER.answer)).toBeOnTheScreen();
    expect(getRequests(http, '/ai/reports')).toEqual([]);
  });

  it('sends exactly the shown values, without a device ID', async () => {
    const http = await openReport();

    await pressControl('Unsafe', 'radio');
    await pressControl('Send report');

    const [request] = getRequests(http, '/ai/reports');
    const expectedBody = { reason: 'unsafe', question: QUESTION, answer: ANSWER.answer };
    expect(await request.json()).toEqual(expectedBody);
    expect(request.headers.has('X-Device-Id')).toBe(false);
    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
  });

  it('can be sent again after a failure', async () => {
    const http = await openReport();
    http.stubRoute('/ai/reports', () => createErrorResponse(503, 'database_unavailable'));

    await pressControl('Send report');

    expect(await screen.findByText(/^The report didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
  });
});
