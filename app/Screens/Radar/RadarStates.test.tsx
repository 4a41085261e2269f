import { act, screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildFrames, IMAGERY_LAYERS } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import { UTQIAGVIK } from '@Dev/testing/placeFixtures';
import { createRadarServices, getVisibleTileUrls, renderRadar } from '@Dev/testing/radarScreen';

const UNAVAILABLE = 'Layer unavailable from provider';

async function renderRadarWithFailure(pathname) {
  const services = createRadarServices();
  services.http.stubRoute(pathname, createUnavailableResponse);
  return renderRadar(services);
}

describe('Radar states', () => {
  it.each(['/imagery/layers/conus/readiness', '/imagery/layers/conus/frames'])(
    'offers the other source when %s fails',
    async (pathname) => {
      const services = await renderRadarWithFailure(pathname);
      expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();

      await pressControl('Switch to Iowa Mesonet', 'link');
      await advanceTime(REQUEST_CHAIN_DURATION_MS);

      expect(screen.queryByText(UNAVAILABLE)).toBeNull();
      expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('/tiles/iem')]);
    },
  );

  it('requests a placeholder for each failed tile of every frame', async () => {
    const { tileOverlays } = (await renderRadar()).map.getLatestMap();

    const urlTemplates = tileOverlays.map(({ urlTemplate }) => urlTemplate);
    expect(urlTemplates).toEqual(Array(12).fill(expect.stringContaining('?placeholder=true')));
  });

  it('changes the tile URLs when the connection returns', async () => {
    const services = await renderRadar();

    await act(() => services.connectivity.setOnline(false));
    await act(() => services.connectivity.setOnline(true));
    await advanceTime(REQUEST_CHAIN_DURATION_MS);

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('reload=1')]);
  });

  it('renders a notice that a place is outside coverage', async () => {
    await renderRadar(createRadarServices([UTQIAGVIK]));

    expect(screen.getByText(/An empty map doesn’t mean dry weather/)).toBeOnTheScreen();
  });

  it('renders a satellite layer action outside radar coverage', async () => {
    const services = createRadarServices();
    const [radarLayer] = IMAGERY_LAYERS;
    const layers = [
      { ...radarLayer, coverage: [] },
      { ...radarLayer, kind: 'satellite', product: 'infrared', source: 'NOAA nowCOAST' },
    ];
    services.http.stubRoute('/imagery/layers', () => ({ layers }));
    await renderRadar(services);

    await pressControl('Show satellite', 'link');

    expect(screen.getByLabelText('Infrared, change layer')).toBeOnTheScreen();
  });

  it('does not attribute a rate-limited layer list to the connection', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/imagery/layers', () => new Response(null, { status: 429 }));

    await renderRadar(services);

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('takes the update time from the newest frame, not from the request', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/imagery/layers/conus/frames', () => buildFrames('conus', -40));

    await renderRadar(services);

    expect(screen.getByText(/^Updated \d+:01/)).toBeOnTheScreen();
  });

  it('renders a notice that the newest frame is overdue', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/imagery/layers/conus/frames', () => buildFrames('conus', -40));

    await renderRadar(services);

    expect(await screen.findByText(/delayed.*40 min ago/)).toBeOnTheScreen();
  });

  it('renders a notice that the map may be incomplete after the connection is lost', async () => {
    const services = await renderRadar();

    await act(() => services.connectivity.setOnline(false));

    expect(screen.getByText(/Images and alerts may be old or missing/)).toBeOnTheScreen();
  });

  it('has no data when it starts offline', async () => {
    const services = createRadarServices();
    services.connectivity.setOnline(false);

    await renderRadar(services);

    expect(await screen.findByText('No data yet – connect to load')).toBeOnTheScreen();
  });
});
