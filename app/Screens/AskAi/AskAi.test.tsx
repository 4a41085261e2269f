import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';
import { Guide } from '@Screens/Guide/Guide';
import { GuidePage } from '@Screens/GuidePage/GuidePage';

import { AskAi } from './AskAi';

const ANSWER = {
  answer: 'It is a forecast.',
  isTruncated: false,
  remainingCount: 7,
  resetsAt: '2027-05-15T05:00:00Z',
};

const typeText = (text) => fireEvent.changeText(screen.getByLabelText('Text to send'), text);
const createErrorResponse = (status, code, headers) =>
  new Response(JSON.stringify({ code }), { status, headers });

async function openAskAi(handleRequest = () => ANSWER) {
  const services = createSeededServices([]);
  services.http.stubRoute('/ai', handleRequest);
  return renderScreen({ AskAi }, { services, params: { text: 'What is a TAF?' } });
}

it('shows the text of a guide section and sends nothing on mount', async () => {
  const { http } = await renderScreen({ Guide, GuidePage, AskAi });
  await pressControl(/Airport forecasts/);

  await userEvent.press(screen.getAllByRole('button', { name: /Ask AI/ })[0]);

  expect(screen.getByLabelText('Text to send')).toHaveDisplayValue(/Issue time and validity/);
  expect(http.requests).toEqual([]);
});

it('sends exactly the edited text', async () => {
  const { http } = await openAskAi();

  await typeText(' What is a TAF? ');
  await pressControl('Ask AI');

  expect(await http.requests[0].json()).toEqual({ text: ' What is a TAF? ' });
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

  const [firstId, secondId] = services.http.requests.map(({ headers }) =>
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
  expect(http.requests).toHaveLength(1);
});
