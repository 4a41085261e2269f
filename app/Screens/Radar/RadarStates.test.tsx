import { act, screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildFrames } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import { UTQIAGVIK } from '@Dev/testing/placeFixtures';
import { createRadarServices, getVisibleTileUrls, openRadar } from '@Dev/testing/radarScreen';

const UNAVAILABLE = 'Layer unavailable from provider';

async function openRadarWithFailure(pathname) {
  const services = createRadarServices();
  services.http.stubRoute(pathname, createUnavailableResponse);
  return openRadar(services);
}

describe('Radar states', () => {
  it.each(['/tiles/conus', '/imagery/layers/conus/frames'])(
    'offers the other source when %s fails',
    async (pathname) => {
      const services = await openRadarWithFailure(pathname);
      expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();

      await pressControl('Switch to Iowa Mesonet', 'link');
      await advanceTime(REQUEST_CHAIN_DURATION_MS);

      expect(screen.queryByText(UNAVAILABLE)).toBeNull();
      expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('/tiles/iem')]);
    },
  );

  it('reports a failed tile west of a center tile that loads', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/tiles/conus', (url) => {
      const isFailing = url.searchParams.get('index') === '8/59/97';
      return new Response('PNG', { status: isFailing ? 503 : 200 });
    });

    await openRadar(services);

    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('reports an older frame that fails while the newest one loads', async () => {
    const services = createRadarServices();
    const failingTime = buildFrames('conus').frames[3].time;
    services.http.stubRoute('/tiles/conus', (url) =>
      url.searchParams.get('time') === failingTime
        ? createUnavailableResponse()
        : new Response('PNG'),
    );

    await openRadar(services);

    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('reports a failed tile while other tiles are pending', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/tiles/conus', (url) =>
      url.searchParams.get('index') === '8/59/97'
        ? createUnavailableResponse()
        : new Promise(() => {}),
    );

    await openRadar(services);

    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('probes one tile of an older frame', async () => {
    const { http } = await openRadar();

    const oldestTime = buildFrames('conus').frames[0].time;
    const probedIndexes = http
      .getRequestUrls('/tiles/conus')
      .filter((url) => url.searchParams.get('time') === oldestTime)
      .map((url) => url.searchParams.get('index'));
    expect(probedIndexes).toEqual(['8/60/97']);
  });

  it('requests a placeholder for each failed tile of every frame', async () => {
    const { tileOverlays } = (await openRadar()).map.getLatestMap();

    const urlTemplates = tileOverlays.map(({ urlTemplate }) => urlTemplate);
    expect(urlTemplates).toEqual(Array(12).fill(expect.stringContaining('?placeholder=true')));
  });

  it('reloads the tiles when the provider recovers', async () => {
    const services = await openRadarWithFailure('/tiles/conus');
    await screen.findByText(UNAVAILABLE);

    services.http.stubRoute('/tiles/conus', () => new Response('PNG'));
    await pressControl('Try again', 'link');
    await advanceTime(REQUEST_CHAIN_DURATION_MS);

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('reload=1')]);
  });

  it('states that a place is outside coverage', async () => {
    await openRadar(createRadarServices([UTQIAGVIK]));

    expect(screen.getByText(/An empty map doesn’t mean dry weather/)).toBeOnTheScreen();
  });

  it('states that the newest frame is overdue', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/imagery/layers/conus/frames', () => buildFrames('conus', -40));

    await openRadar(services);

    expect(await screen.findByText(/delayed.*40 min ago/)).toBeOnTheScreen();
  });

  it('states that the map may be incomplete after the connection is lost', async () => {
    const services = await openRadar();

    await act(() => services.connectivity.setOnline(false));

    expect(screen.getByText(/Images and alerts may be old or missing/)).toBeOnTheScreen();
  });

  it('has no data when it starts offline', async () => {
    const services = createRadarServices();
    services.connectivity.setOnline(false);

    await openRadar(services);

    expect(await screen.findByText('No data yet – connect to load')).toBeOnTheScreen();
  });
});
