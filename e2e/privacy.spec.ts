import { buildQuiz } from '@Dev/testing/quizFixtures';
import type { Coordinates } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { estimateCameraBounds, getBoundsCenter } from '@Utils/Map/mapBounds';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { API_ROUTES, findApiRoute, listViolations } from './support/privacyRules';
import { listLinkUrls, pressAndAwaitResponse, SCENARIOS } from './support/privacyScenarios';

/** A map whose center is this near to the device reveals its position through the tiles. */
const MIN_CENTER_DISTANCE_M = 100;

/** Returns a function that lists the requests, other than for the preview's files, and the links. */
function recordRequests(app: AppDriver, previewUrl: string) {
  const requests: { url: string; payload?: string }[] = [];
  app.page.on('request', (request) => {
    const url = request.url();
    if (!url.startsWith('http') || url.startsWith(previewUrl)) return;
    const appHeaders = Object.entries(request.headers()).filter(([key]) => key.startsWith('x-'));
    requests.push({ url, payload: [request.postData(), ...appHeaders].join(' ') });
  });
  return async () => requests.concat((await listLinkUrls(app)).map((url) => ({ url })));
}

async function launchAtPrecisePosition(app: AppDriver) {
  await app.configureDevice(({ location, map }) => {
    location.position = { lat: 39.098765, lon: -94.576543, accuracyM: 5 };
    const { MapView } = map;
    window.mapCameras = [];
    map.MapView = (props) => {
      window.mapCameras.push(props.initialCamera);
      return MapView(props);
    };
  });
  await app.seedStore('quizzes', { quizzes: [buildQuiz()] });
  await app.seedStore('radar', { areReportsVisible: true });
  await app.launchFreshInstall({ disclaimerAccepted: true });
  await pressAndAwaitResponse(app, 'Use my location', /\/forecast\?grid=39\.1%2C-94\.6/);
}

async function listMapCentersAt({ page }: AppDriver, position: Coordinates) {
  const cameras = await page.evaluate(() => window.mapCameras);
  return cameras
    .map((camera) => getBoundsCenter(estimateCameraBounds(camera)))
    .filter((center) => computeDistanceM(center, position) < MIN_CENTER_DISTANCE_M);
}

for (const [name, { routes, runSteps }] of Object.entries(SCENARIOS)) {
  test(`${name}: sends only what the policy states`, async ({ app, apiUrl, baseURL }) => {
    const listRequests = recordRequests(app, baseURL!);
    await launchAtPrecisePosition(app);

    await runSteps(app);
    await expect
      .poll(async () => (await listRequests()).map(({ url }) => findApiRoute(url, apiUrl)))
      .toEqual(expect.arrayContaining(routes));
    await app.waitForIdle();

    const requests = await listRequests();
    expect(requests.filter(({ url, payload }) => listViolations(url, payload).length > 0)).toEqual(
      [],
    );
    const position = await app.page.evaluate(() => window.services.location.position);
    expect(await listMapCentersAt(app, position)).toEqual([]);
  });
}

test('the Dashboard centers its map on the grid point', async ({ app }) => {
  await launchAtPrecisePosition(app);

  await expect.poll(() => listMapCentersAt(app, { lat: 39.1, lon: -94.6 })).not.toEqual([]);
});

test('the scenarios request every API route but /health', () => {
  const coveredRoutes = Object.values(SCENARIOS).flatMap(({ routes }) => routes);

  expect(API_ROUTES.filter((route) => !coveredRoutes.includes(route))).toEqual(['/health']);
});

for (const [expectedViolation, url, payload] of [
  ['coordinate', '/nowcast?grid=39.1%2C-94.58'],
  ['coordinate', '/aviation/decode', '{"lat":39.09}'],
  ['tile', '/imagery/tiles/layer/frame/12/971/1563.png'],
  ['tile', '/radar/values/layer/frame/12/971/1563'],
  ['tile', '/imagery/layers/layer/readiness?z=12&x=971&y=1563'],
  ['bbox', '/alerts/map?bbox=-95%2C38.5%2C-94%2C40'],
  ['elevation', '/forecast?grid=39.1%2C-94.6&elevationM=274'],
  ['quizContent', '/places?query=Which+layer+is+a+ceiling'],
  ['quizContent', '/ai', '{"text":"Which cloud produces thunder?"}'],
]) {
  test(`listViolations returns ${expectedViolation} for ${url}`, () => {
    expect(listViolations(url, payload)).toEqual([expectedViolation]);
  });
}
