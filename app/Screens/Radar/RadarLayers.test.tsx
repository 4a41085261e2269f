import { act, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildFrames } from '@Dev/testing/imageryFixtures';
import { KANSAS_CITY, UTQIAGVIK } from '@Dev/testing/placeFixtures';
import { createRadarServices, getVisibleTileUrls, openRadar } from '@Dev/testing/radarScreen';
import {
  advanceTime,
  pressControl,
  renderApp,
  REQUEST_CHAIN_DURATION_MS,
  restartApp,
  seedStore,
} from '@Dev/testing/renderApp';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';
import { radarStore } from '@Stores/radarStore';

const UNAVAILABLE = 'Layer unavailable from provider';
const ANCHORAGE_CAMERA = { center: { lat: 61.2, lon: -149.9 }, zoom: 7 };
const GRID_POINT_CAMERA = { center: { lat: 39.1, lon: -94.6 }, zoom: 7 };

async function openRadarWithFailure(pathname) {
  const services = createRadarServices();
  services.http.stubRoute(pathname, createUnavailableResponse);
  return openRadar(services);
}

describe('Radar layers', () => {
  it('centers on the grid point and marks the exact position', async () => {
    const map = (await openRadar()).map.getLatestMap();

    expect(map.camera).toEqual(GRID_POINT_CAMERA);
    expect(map.markers[0].coordinates).toEqual({ lat: 39.0997, lon: -94.5786 });
  });

  it('returns to the grid point after the map was moved', async () => {
    const services = await openRadar();
    await act(() => services.map.getLatestMap().moveCamera(ANCHORAGE_CAMERA));

    await pressControl('Center on my place');

    expect(services.map.getLatestMap().camera).toEqual(GRID_POINT_CAMERA);
  });

  it('keeps the zoom while it follows a moving device', async () => {
    const record = { ...KANSAS_CITY, id: CURRENT_LOCATION_ID, coordinates: null };
    const services = createRadarServices([record]);
    services.location.permission = 'granted';
    await openRadar(services);
    await act(() => services.map.getLatestMap().moveCamera({ ...GRID_POINT_CAMERA, zoom: 10 }));

    services.location.position = { lat: 39.21, lon: -94.58, accuracyM: 30 };
    await advanceTime(MINUTE_MS);

    const expectedCamera = { center: { lat: 39.2, lon: -94.6 }, zoom: 10 };
    expect(services.map.getLatestMap().camera).toEqual(expectedCamera);
  });

  it('changes to the layer of the area that the map moves to', async () => {
    const services = await openRadar();

    await act(() => services.map.getLatestMap().moveCamera(ANCHORAGE_CAMERA));
    await advanceTime(REQUEST_CHAIN_DURATION_MS);

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('/tiles/alaska')]);
  });

  it.each([
    ['Echo tops', '/tiles/tops'],
    ['Iowa Mesonet', '/tiles/iem'],
  ])('keeps the choice of %s after a restart', async (option, expectedPath) => {
    const services = await openRadar();
    await pressControl(/change layer/);
    await pressControl(new RegExp(option), 'radio');

    await restartApp(services);
    await pressControl('Radar', 'tab');
    await advanceTime(REQUEST_CHAIN_DURATION_MS);

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining(expectedPath)]);
  });

  it('names the source and shows the values of the legend', async () => {
    await openRadar();
    expect(screen.getByText('NOAA MRMS · Unofficial view')).toBeOnTheScreen();

    await pressControl('Legend');

    expect(await screen.findByText('50 dBZ')).toBeOnTheScreen();
  });

  it('opens the station map from the picker', async () => {
    const services = await openRadar();

    await pressControl(/change layer/);
    await pressControl(/Airport conditions/);

    await waitFor(() => expect(services.http.getRequestUrls('/aviation/map')).not.toEqual([]));
  });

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

describe('Dashboard radar card', () => {
  it('mounts only the newest frame', async () => {
    const services = await renderApp(createRadarServices());

    expect(await screen.findByText('Radar · 1:39 PM')).toBeOnTheScreen();
    expect(services.map.getLatestMap().tileOverlays).toHaveLength(1);
  });

  it('states that a place is outside coverage', async () => {
    await renderApp(createRadarServices([UTQIAGVIK]));

    expect(await screen.findByText('No radar coverage here')).toBeOnTheScreen();
  });

  it('opens reflectivity although another product is saved', async () => {
    const services = createRadarServices();
    seedStore(services, radarStore, { product: 'lightningDensity' });
    await renderApp(services);

    await pressControl(/Open the radar map/);

    expect(await screen.findByLabelText('Reflectivity, change layer')).toBeOnTheScreen();
  });
});
