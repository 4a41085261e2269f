import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { buildPrecipitationFrames, stubPrecipitationLayer } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import { createRadarServices, getVisibleTileUrls, renderRadar } from '@Dev/testing/radarScreen';
import { seedStore } from '@Dev/testing/seededServices';
import { radarStore } from '@Stores/radarStore';
import { settingsStore } from '@Stores/settingsStore';

const FRAMES_PATH = '/imagery/layers/precipitation/frames';
const FALLBACK_MESSAGE = /radar forecast is unavailable/;

const getFrameTime = () => screen.getByTestId('frame-time');

const createStaleMosaicResponse = () =>
  Response.json({ code: 'provider_unavailable', message: '', parameter: null }, { status: 503 });

function createServices(getFramesResponse?) {
  const services = createRadarServices();
  stubPrecipitationLayer(services);
  if (getFramesResponse) services.http.stubRoute(FRAMES_PATH, getFramesResponse);
  return services;
}

async function publishNewAnalysis(services) {
  services.http.stubRoute(FRAMES_PATH, () => buildPrecipitationFrames(0));
  await advanceTime(MINUTE_MS);
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
}

describe('Radar precipitation layer', () => {
  it('is the default and starts at the newest observed frame', async () => {
    const services = await renderRadar(createServices());

    expect(getVisibleTileUrls(services)).toEqual([expect.stringMatching(/precipitation.*T18:39/)]);
  });

  it('does not replace a saved choice', async () => {
    const services = createServices();
    seedStore(services, radarStore, { product: 'reflectivity' });

    await renderRadar(services);

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('/tiles/conus')]);
  });

  it('labels a forecast frame with its distance from the clock', async () => {
    await renderRadar(createServices());

    await pressControl('Next frame');

    expect(getFrameTime()).toHaveTextContent('1:49 PMForecast · in 8 min');
  });

  it('numbers the legend in the user’s unit', async () => {
    await renderRadar(createServices());

    expect(screen.getByLabelText(/^Color scale/)).toHaveTextContent('Light0.10.514 in/h');
  });

  it('keeps a paused frame that a refresh removes', async () => {
    const services = await renderRadar(createServices());
    await pressControl('Pause');

    await publishNewAnalysis(services);

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('T18:39')]);
  });

  it('returns a paused loop to the newest observed frame after the background', async () => {
    const services = await renderRadar(createServices());
    await pressControl('Previous frame');

    await act(() => services.system.setForeground(false));
    await act(() => services.system.setForeground(true));

    expect(getFrameTime()).toHaveTextContent(/1:39 PM/);
  });

  it('falls back to reflectivity without current frames', async () => {
    const services = await renderRadar(createServices(createStaleMosaicResponse));
    await advanceTime(REQUEST_CHAIN_DURATION_MS);

    expect(screen.getByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('/tiles/conus')]);
  });

  it('ends the fallback when frames are published again', async () => {
    const services = await renderRadar(createServices(createStaleMosaicResponse));

    await publishNewAnalysis(services);

    expect(screen.getByLabelText('Precipitation, change layer')).toBeOnTheScreen();
  });

  it('takes the coverage from the mask of the data', async () => {
    await renderRadar(createServices(() => ({ ...buildPrecipitationFrames(), coverage: [] })));

    expect(screen.getByText(/^No coverage here/)).toBeOnTheScreen();
  });

  it('moves the text of a notice to a sheet with large text', async () => {
    const services = createServices(createStaleMosaicResponse);
    seedStore(services, settingsStore, { textScale: 2 });
    await renderRadar(services);
    expect(screen.queryByText(FALLBACK_MESSAGE)).toBeNull();

    await pressControl(FALLBACK_MESSAGE);

    expect(await screen.findByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
  });
});
