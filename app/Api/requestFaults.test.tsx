import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@Constants/limits';
import { buildAlert } from '@Dev/testing/alertFixtures';
import { advanceTime } from '@Dev/testing/interactions';
import { createRadarServices } from '@Dev/testing/radarScreen';
import { renderScreen } from '@Dev/testing/renderScreen';
import { FLIGHT_PLAN } from '@Dev/testing/routeFixtures';
import { seedStore } from '@Dev/testing/seededServices';
import { Cyclones } from '@Screens/Cyclones/Cyclones';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { NationalWarnings } from '@Screens/NationalWarnings/NationalWarnings';
import { WarningMap } from '@Screens/NationalWarnings/WarningMap';
import { Outlook } from '@Screens/Outlook/Outlook';
import { Radar } from '@Screens/Radar/Radar';
import { RouteWeather } from '@Screens/RouteWeather/RouteWeather';
import { StationList } from '@Screens/StationMap/StationList';
import { StationMap } from '@Screens/StationMap/StationMap';
import { localRadarStore } from '@Stores/localRadarStore';
import { radarStore } from '@Stores/radarStore';

const FAULTS = {
  'status 503': () => new Response(null, { status: 503 }),
  'a timeout': () => new Promise(() => {}),
  'a malformed body': () => ({ source: 'Proxy', fetchedAt: new Date().toISOString() }),
};

const PARAMS_BY_SCREEN = {
  Outlook: { hazard: 'severe' },
  RouteWeather: { plan: FLIGHT_PLAN },
  StationList: { bounds: { west: -96, south: 38, east: -93, north: 41 } },
  WarningMap: { warning: { ...buildAlert(), bbox: '-96,38,-93,41' } },
};

describe.each(Object.entries(FAULTS))('after %s', (_, createResponse) => {
  it.each([
    ['/nowcast', Dashboard, /next hour could not be checked/],
    ['/outlooks', Dashboard, /risk could not be checked/],
    ['/outlooks', Outlook, /No data yet/],
    ['/outlooks/cyclones', Cyclones, /No data yet/],
    ['/outlooks/storm-reports', Radar, /Storm reports may be missing/],
    ['/alerts/warnings', NationalWarnings, /No data yet/],
    ['/alerts/map', WarningMap, /No data yet/],
    ['/radar/sites', Radar, /No data yet/],
    ['/aviation/route', RouteWeather, /No data yet/],
    ['/aviation/hazards', StationMap, /advisories couldn’t be checked/],
    ['/aviation/map', StationList, /No data yet/],
  ])('renders the failure of %s in %p', async (pathname, component, expectedText) => {
    const services = createRadarServices();
    seedStore(services, radarStore, { areReportsVisible: true });
    seedStore(services, localRadarStore, { isActive: pathname === '/radar/sites' });
    services.http.stubRoute(pathname, createResponse);
    const { name } = component;

    await renderScreen({ [name]: component }, { services, params: PARAMS_BY_SCREEN[name] });
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(services.http.getRequestUrls(pathname)).not.toHaveLength(0);
    expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
  });
});
