import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { AppProviders } from '@Contexts/AppProviders';
import { createFakeServices } from '@Dev/fakes/createFakeServices';
import { formatFailure } from '@Utils/requestFailure';

import { useServerQuery } from './useServerQuery';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function createErrorResponse(status, code, headers?) {
  return new Response(JSON.stringify({ code }), { status, headers });
}

async function renderQuery(handleRequest, overrides = {}) {
  const services = createFakeServices();
  services.http.stubRoute('/imagery/layers', handleRequest);
  const hook = await renderHook(
    (id) =>
      useServerQuery({
        identity: { resource: 'imageryLayers', version: 1, id },
        request: (client, signal) => client.GET('/imagery/layers', { signal }),
        source: 'NOAA',
        isFresh: () => true,
        ...overrides,
      }),
    {
      initialProps: 1,
      wrapper: ({ children }) => (
        <AppProviders services={services}>
          <NavigationContainer>{children}</NavigationContainer>
        </AppProviders>
      ),
    },
  );
  await advanceTime(0);
  return { ...hook, ...services };
}

it.each([
  [true, undefined],
  [false, 1],
])('sets `aborted` of a superseded request to %p for maxPersistedCount %p', async (...testCase) => {
  const [isAborted, maxPersistedCount] = testCase;
  const { http, rerender } = await renderQuery(() => new Promise(() => {}), { maxPersistedCount });

  await rerender(2);

  expect(http.requests[0].signal.aborted).toBe(isAborted);
});

it('derives the poll interval from the data', async () => {
  const pollIntervalMs = ({ layers }) => (layers.length === 0 ? 1000 : undefined);
  const { http } = await renderQuery(() => ({ layers: [] }), { pollIntervalMs });

  await advanceTime(2500);

  expect(http.requests).toHaveLength(3);
});

it('keeps a field that the schema does not declare', async () => {
  const { result } = await renderQuery(() => ({ layers: [], addedField: 1 }));

  expect(result.current.data).toEqual({ layers: [], addedField: 1 });
});

it.each([
  [503, 'provider_unavailable', 'NOAA isn’t responding'],
  [503, 'database_unavailable', 'Echotop’s server has a problem'],
  [404, 'not_found', 'This is no longer available'],
  [429, 'rate_limited', 'Too many requests – try again later'],
  [502, undefined, 'No data yet – connect to load'],
])('reports status %i with code %p as %p', async (status, code, expectedMessage) => {
  const { result } = await renderQuery(() => createErrorResponse(status, code));

  expect(formatFailure(result.current)).toBe(expectedMessage);
});

describe('after a response with Retry-After: 300', () => {
  const renderLimitedQuery = () =>
    renderQuery(() => createErrorResponse(429, 'rate_limited', { 'Retry-After': '300' }));

  it('ignores the poll interval, the foreground and a reconnection', async () => {
    const { connectivity, http, system } = await renderLimitedQuery();

    await advanceTime(4 * MINUTE_MS);
    await act(() => [false, true].forEach(system.setForeground));
    await act(() => [false, true].forEach(connectivity.setOnline));
    await advanceTime(MINUTE_MS - 1);

    expect(http.requests).toHaveLength(1);
  });

  it('retries within a minute of the delay', async () => {
    const { http } = await renderLimitedQuery();

    await advanceTime(6 * MINUTE_MS);

    expect(http.requests).toHaveLength(2);
  });

  it('sends the request of `refetch`', async () => {
    const { http, result } = await renderLimitedQuery();

    await act(result.current.refetch);

    expect(http.requests).toHaveLength(2);
  });
});
