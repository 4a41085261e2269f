import { act, screen } from '@testing-library/react-native';

import { stubReadiness } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { createRadarServices, getVisibleTileUrls, renderRadar } from '@Dev/testing/radarScreen';
import { FRAME_DURATION_MS, NEWEST_FRAME_DURATION_MS } from '@Hooks/Radar/useFrameLoop';

const READINESS_PATH = '/imagery/layers/conus/readiness';
const INCOMPLETE = /^Some images didn’t load/;

const getFrameTime = () => screen.getByTestId('frame-time');
const getOverlays = (services) => services.map.getLatestMap().tileOverlays;

/** `states` starts with the newest frame. The remaining frames have `defaultState`. */
function renderRadarWithStates(states, defaultState) {
  const services = createRadarServices();
  stubReadiness(services, (index) => states[index] ?? defaultState);
  return renderRadar(services);
}

async function panMap(services) {
  const camera = { center: { lat: 35, lon: -105 }, zoom: 7 };
  await act(() => services.map.getLatestMap().moveCamera(camera));
  await advanceTime(1000);
}

describe('Radar frame readiness', () => {
  it('checks a complete view with one request of tile indexes, the newest frame first', async () => {
    const { http } = await renderRadar();
    await advanceTime(5000);

    const queries = http.getRequestUrls(READINESS_PATH).map(({ search }) => search);
    const expectedQuery = /^\?z=7&x=\d+&y=\d+&columnCount=\d&rowCount=\d&frameId=[^&]+T18%3A39/;
    expect(queries).toEqual([expect.stringMatching(expectedQuery)]);
  });

  it('mounts only the ready frames and shows their count', async () => {
    const services = await renderRadarWithStates(['ready', 'ready'], 'loading');

    expect(await screen.findByText('Loading images… 2 of 12')).toBeOnTheScreen();
    expect(getOverlays(services)).toHaveLength(2);
  });

  it('plays only the ready frames', async () => {
    await renderRadarWithStates(['ready', 'failed', 'ready'], 'loading');

    await advanceTime(NEWEST_FRAME_DURATION_MS);
    expect(getFrameTime()).toHaveTextContent(/1:29 PM/);
    await advanceTime(FRAME_DURATION_MS);
    expect(getFrameTime()).toHaveTextContent(/1:39 PM/);
  });

  it.each([
    ['loading', '1:34 PMLoading…'],
    ['failed', '1:34 PMNo image'],
  ])('labels a selected %s frame and draws no tiles', async (state, expectedText) => {
    const services = await renderRadarWithStates(['ready', state], 'ready');

    await pressControl('Previous frame');

    expect(getFrameTime()).toHaveTextContent(expectedText);
    expect(getVisibleTileUrls(services)).toEqual([]);
  });

  it('reports the layer as unavailable when the newest frame fails', async () => {
    await renderRadarWithStates(['failed'], 'ready');

    expect(screen.getByText('Layer unavailable from provider')).toBeOnTheScreen();
  });

  it('mounts a failed frame after the provider recovers', async () => {
    const services = await renderRadarWithStates(['ready'], 'failed');
    await screen.findByText(INCOMPLETE);

    stubReadiness(services, () => 'ready');
    await advanceTime(5000);

    expect(getOverlays(services)).toHaveLength(12);
    expect(screen.queryByText(INCOMPLETE)).toBeNull();
  });

  it('keeps a ready frame that a later response reports as loading', async () => {
    const services = await renderRadarWithStates(['ready'], 'loading');

    stubReadiness(services, () => 'loading');
    await advanceTime(1000);

    expect(getOverlays(services)).toHaveLength(1);
  });

  it('keeps the overlays while the request for a new view is pending', async () => {
    const services = await renderRadar();
    services.http.stubRoute(READINESS_PATH, () => new Promise(() => {}));

    await panMap(services);

    expect(getOverlays(services)).toHaveLength(12);
    expect(screen.getByText('Loading images…')).toBeOnTheScreen();
  });

  it('unmounts the frames that are not ready in a new view', async () => {
    const services = await renderRadar();
    stubReadiness(services, (index) => (index === 0 ? 'ready' : 'loading'));

    await panMap(services);

    expect(getOverlays(services)).toHaveLength(1);
  });
});
