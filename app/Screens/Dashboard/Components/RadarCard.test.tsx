import { screen, waitFor } from '@testing-library/react-native';

import { stubPrecipitationLayer, stubReadiness } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { UTQIAGVIK } from '@Dev/testing/placeFixtures';
import { createRadarServices } from '@Dev/testing/radarScreen';
import { renderScreen } from '@Dev/testing/renderScreen';
import { seedStore } from '@Dev/testing/seededServices';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { Radar } from '@Screens/Radar/Radar';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';
import { radarStore } from '@Stores/radarStore';

function renderCard(services) {
  seedStore(services, dashboardStore, createLayout(['radar']));
  return renderScreen({ Dashboard, Radar }, { services, isTab: true });
}

describe('Dashboard radar card', () => {
  it('mounts and checks only the newest observed frame', async () => {
    const services = createRadarServices();
    stubPrecipitationLayer(services);

    await renderCard(services);

    expect(await screen.findByText('Radar · 1:39 PM')).toBeOnTheScreen();
    await waitFor(() => expect(services.map.getLatestMap().tileOverlays).toHaveLength(1));
    const [url] = services.http.getRequestUrls('/imagery/layers/precipitation/readiness');
    expect(url.searchParams.getAll('frameId')).toHaveLength(1);
  });

  it.each([
    ['loading', 'Loading radar…'],
    ['failed', 'Layer unavailable from provider'],
  ])('shows a message in place of a %s frame until it is ready', async (state, expectedMessage) => {
    const services = createRadarServices();
    stubReadiness(services, () => state);
    await renderCard(services);
    await advanceTime(1000);
    await screen.findByText(expectedMessage);
    expect(services.map.getLatestMap().tileOverlays).toEqual([]);

    stubReadiness(services, () => 'ready');
    await advanceTime(5000);

    await waitFor(() => expect(services.map.getLatestMap().tileOverlays).toHaveLength(1));
    expect(screen.queryByText(expectedMessage)).toBeNull();
  });

  it('shows a notice for a place outside coverage', async () => {
    await renderCard(createRadarServices([UTQIAGVIK]));

    expect(await screen.findByText('No radar coverage here')).toBeOnTheScreen();
  });

  it('omits the frame time for a place outside coverage', async () => {
    const services = createRadarServices([UTQIAGVIK]);
    stubPrecipitationLayer(services);

    await renderCard(services);
    await screen.findByText('No radar coverage here');

    expect(screen.queryByText(/^Radar · /)).toBeNull();
  });

  it('opens reflectivity although another product is saved', async () => {
    const services = createRadarServices();
    seedStore(services, radarStore, { product: 'lightningDensity' });
    await renderCard(services);

    await pressControl(/Open the radar map/);

    expect(await screen.findByLabelText('Reflectivity, change layer')).toBeOnTheScreen();
  });
});
