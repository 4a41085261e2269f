import { screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { UTQIAGVIK } from '@Dev/testing/placeFixtures';
import { createRadarServices } from '@Dev/testing/radarScreen';
import { renderApp } from '@Dev/testing/renderApp';
import { seedStore } from '@Dev/testing/seededServices';
import { radarStore } from '@Stores/radarStore';

describe('Dashboard radar card', () => {
  it('mounts and probes only the newest frame', async () => {
    const services = await renderApp(createRadarServices());

    expect(await screen.findByText('Radar · 1:39 PM')).toBeOnTheScreen();
    expect(services.map.getLatestMap().tileOverlays).toHaveLength(1);
    const probeUrls = services.http.getRequestUrls('/tiles/conus');
    expect(new Set(probeUrls.map((url) => url.searchParams.get('time'))).size).toBe(1);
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
