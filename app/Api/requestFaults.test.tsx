import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@Constants/limits';
import { buildAlert, formatTestTime } from '@Dev/testing/alertFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import { buildOutlook } from '@Dev/testing/outlookFixtures';
import {
  createLocalRadarServices,
  createRadarServices,
  renderRadar,
} from '@Dev/testing/radarScreen';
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
import { radarStore } from '@Stores/radarStore';

const FAULTS = {
  'status 503': () => new Response(null, { status: 503 }),
  'a timeout': () => new Promise(() => {}),
  'a malformed body': () => ({ source: 'Proxy', fetchedAt: new Date().toISOString() }),
};

/** The tile at Kansas City in the newest frame. */
const VALUE_TILE_PATH = `/radar/values/KEAX-reflectivity-0/${encodeURIComponent(formatTestTime(-2))}/10/242/390`;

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
    ['/aviation/route', RouteWeather, /No data yet/],
    ['/aviation/hazards', StationMap, /advisories couldn’t be checked/],
    ['/aviation/map', StationList, /No data yet/],
  ])('renders the failure of %s in %p', async (pathname, component, expectedText) => {
    const services = createRadarServices();
    seedStore(services, radarStore, { areReportsVisible: true });
    services.http.stubRoute(pathname, createResponse);
    const { name } = component;

    await renderScreen({ [name]: component }, { services, params: PARAMS_BY_SCREEN[name] });
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(services.http.getRequestUrls(pathname)).not.toHaveLength(0);
    expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
  });

  it.each([
    ['/radar/sites', 'No data yet – connect to load'],
    ['/radar/sites/KEAX/storms', 'Storm cells unavailable'],
    [VALUE_TILE_PATH, 'Value unavailable'],
  ])('renders the failure of %s in LocalRadar', async (pathname, expectedText) => {
    const services = createLocalRadarServices();
    services.http.stubRoute(pathname, createResponse);

    await renderRadar(services);
    await advanceTime(REQUEST_CHAIN_DURATION_MS);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(services.http.getRequestUrls(pathname)).not.toHaveLength(0);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('renders the failure of /outlooks/map in Outlook', async () => {
    const services = createRadarServices();
    const outlook = buildOutlook();
    const cellOutlooks = { ...outlook, isInCoverageArea: true, outlooks: [outlook] };
    services.http.stubRoute('/outlooks', () => cellOutlooks);
    services.http.stubRoute('/outlooks/map', createResponse);

    await renderScreen({ Outlook }, { services, params: PARAMS_BY_SCREEN.Outlook });
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('The map of the risk areas is unavailable.')).toBeOnTheScreen();
  });

  it('renders the failure of /aviation/pireps/map in StationMap', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/aviation/pireps/map', createResponse);
    await renderScreen({ StationMap }, { services });

    await pressControl('Map layers');
    await pressControl('Pilot reports', 'switch');
    await pressControl('Close');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('Pilot reports couldn’t be updated')).toBeOnTheScreen();
  });
});
