import { screen, waitFor } from '@testing-library/react-native';

import { stubReadiness } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { UTQIAGVIK } from '@Dev/testing/placeFixtures';
import { createRadarServices } from '@Dev/testing/radarScreen';
import { renderApp } from '@Dev/testing/renderApp';
import { seedStore } from '@Dev/testing/seededServices';
import { radarStore } from '@Stores/radarStore';

describe('Dashboard radar card', () => {
  it('mounts and checks only the newest frame', async () => {
    const services = await renderApp(createRadarServices());

    expect(await screen.findByText('Radar · 1:39 PM')).toBeOnTheScreen();
    await waitFor(() => expect(services.map.getLatestMap().tileOverlays).toHaveLength(1));
    const [url] = services.http.getRequestUrls('/imagery/layers/conus/readiness');
    expect(url.searchParams.getAll('frameId')).toHaveLength(1);
  });

  it.each([
    ['loading', 'Loading radar…'],
    ['failed', 'Layer unavailable from provider'],
  ])('shows a message in place of a %s frame until it is ready', async (state, expectedMessage) => {
    const services = createRadarServices();
    stubReadiness(services, () => state);
    await renderApp(services);
    await advanceTime(1000);
    await screen.findByText(expectedMessage);
    expect(services.map.getLatestMap().tileOverlays).toEqual([]);

    stubReadiness(services, () => 'ready');
    await advanceTime(5000);

    await waitFor(() => expect(services.map.getLatestMap().tileOverlays).toHaveLength(1));
    expect(screen.queryByText(expectedMessage)).toBeNull();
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
