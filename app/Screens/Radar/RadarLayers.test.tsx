import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import {
  createRadarServices,
  getVisibleTileUrls,
  openRadar,
  renderRadar,
} from '@Dev/testing/radarScreen';
import { getRequestedRoute, restartScreen } from '@Dev/testing/renderScreen';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';

const ANCHORAGE_CAMERA = { center: { lat: 61.2, lon: -149.9 }, zoom: 7 };
const GRID_POINT_CAMERA = { center: { lat: 39.1, lon: -94.6 }, zoom: 7 };

describe('Radar layers', () => {
  it('centers on the grid point and marks the exact position', async () => {
    const map = (await renderRadar()).map.getLatestMap();

    expect(map.camera).toEqual(GRID_POINT_CAMERA);
    expect(map.markers[0].coordinates).toEqual({ lat: 39.0997, lon: -94.5786 });
  });

  it('returns to the grid point after the map was moved', async () => {
    const services = await renderRadar();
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
    const services = await renderRadar();

    await act(() => services.map.getLatestMap().moveCamera(ANCHORAGE_CAMERA));
    await advanceTime(REQUEST_CHAIN_DURATION_MS);

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('/tiles/alaska')]);
  });

  it.each([
    ['Echo tops', '/tiles/tops'],
    ['Iowa Mesonet', '/tiles/iem'],
  ])('keeps the choice of %s after a restart', async (option, expectedPath) => {
    const services = await renderRadar();
    await pressControl(/change layer/);
    await pressControl(new RegExp(option), 'radio');

    await restartScreen();

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining(expectedPath)]);
  });

  it('renders the source and shows the values of the legend', async () => {
    await renderRadar();
    expect(screen.getByText('NOAA MRMS · Unofficial view')).toBeOnTheScreen();

    await pressControl(/change layer/);
    await pressControl(/Legend/);

    expect(await screen.findByText('20 dBZ')).toBeOnTheScreen();
  });

  it('opens the station map from the picker', async () => {
    await renderRadar();

    await pressControl(/change layer/);
    await pressControl(/Airport conditions/);

    expect(getRequestedRoute().name).toBe('StationMap');
  });
});
