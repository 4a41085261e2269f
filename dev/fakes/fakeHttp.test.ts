import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeHttp } from './fakeHttp';

function sendSevenRequests() {
  const http = createFakeHttp(createFakeConnectivity());
  const resolvers = [];
  http.stubRoute('/slow', () => new Promise((resolve) => resolvers.push(resolve)));
  const controllers = Array.from({ length: 7 }, () => new AbortController());
  const responses = controllers.map(({ signal }) =>
    http.fetch(new Request(`${http.baseUrl}/slow`, { signal })),
  );
  return { http, resolvers, controllers, responses };
}

it('sends at most five requests at once', () => {
  const { http } = sendSevenRequests();

  expect(http.requests).toHaveLength(5);
});

it('sends one queued request after a response', async () => {
  const { http, resolvers } = sendSevenRequests();

  resolvers[0]({});
  await jest.advanceTimersByTimeAsync(0);

  expect(http.requests).toHaveLength(6);
});

it('sends one queued request after an abort', async () => {
  const { http, controllers, responses } = sendSevenRequests();

  controllers[0].abort();
  await Promise.allSettled([responses[0]]);

  expect(http.requests).toHaveLength(6);
});
