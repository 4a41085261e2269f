import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import {
  buildAlert,
  buildAlertsResponse,
  buildRectangle,
  formatTestTime,
} from '@Dev/testing/alertFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { createRadarServices, openRadar, renderRadar } from '@Dev/testing/radarScreen';
import { restartApp } from '@Dev/testing/renderApp';

const WARNING = buildAlert({ expires: formatTestTime(1) });
const WATCH = buildAlert({
  id: 'watch',
  event: 'Tornado Watch',
  severity: 'Extreme',
  isImmediate: false,
  instruction: 'Review your shelter plan.',
  polygon: buildRectangle({ west: -97, south: 38, east: -93, north: 40 }),
});

async function openRadarWithAlerts(getResponse = () => buildAlertsResponse([WARNING, WATCH])) {
  const services = createRadarServices();
  services.http.stubRoute('/alerts/map', getResponse);
  return openRadar(services);
}

const getPolygonIds = (services) => services.map.getLatestMap().polygons.map(({ id }) => id);

describe('Radar alert polygons', () => {
  it('draws a warning above a watch of higher severity', async () => {
    expect(getPolygonIds(await openRadarWithAlerts())).toEqual(['watch', 'warning']);
  });

  it('adds an outline with a casing to a storm warning only', async () => {
    const { lines } = (await openRadarWithAlerts()).map.getLatestMap();

    expect(lines.map(({ id }) => id)).toEqual(['casing:warning:0', 'warning:0']);
  });

  it('requests the area in whole degrees', async () => {
    const services = await openRadarWithAlerts();

    const url = services.http.getRequestUrls('/alerts/map').at(-1);
    expect(url.searchParams.get('bbox')).toBe('-101,32,-88,46');
  });

  it('opens Alert detail for a tap on one polygon', async () => {
    const services = await openRadarWithAlerts();

    await act(() => services.map.getLatestMap().onPress({ lat: 38.2, lon: -96 }));

    expect(await screen.findByText('Review your shelter plan.')).toBeOnTheScreen();
  });

  it('returns from the area map of Alert detail to the same camera', async () => {
    const services = await openRadarWithAlerts();
    const expectedCamera = { center: { lat: 38.2, lon: -96 }, zoom: 9 };
    await act(() => services.map.getLatestMap().moveCamera(expectedCamera));
    await act(() => services.map.getLatestMap().onPress(expectedCamera.center));

    await pressControl(/^Map of the affected area/);

    expect(services.map.getLatestMap().camera).toEqual(expectedCamera);
  });

  it('opens AlertChoiceSheet when a press hits two polygons', async () => {
    const services = await openRadarWithAlerts();

    await act(() => services.map.getLatestMap().onPress({ lat: 39.1, lon: -94.6 }));
    expect(await screen.findByText('2 alerts here')).toBeOnTheScreen();
    await pressControl(/Severe Thunderstorm Warning/);

    expect(await screen.findByText('Go indoors now.')).toBeOnTheScreen();
  });

  it('removes a polygon when its alert expires', async () => {
    const services = await openRadarWithAlerts();

    await advanceTime(MINUTE_MS);

    expect(getPolygonIds(services)).toEqual(['watch']);
  });

  it('keeps the polygons while those of a new area load', async () => {
    const services = await openRadarWithAlerts();
    services.http.stubRoute('/alerts/map', () => new Promise(() => undefined));

    await act(() =>
      services.map.getLatestMap().moveCamera({ center: { lat: 40, lon: -97 }, zoom: 7 }),
    );

    expect(await screen.findByText('Checking alerts…')).toBeOnTheScreen();
    expect(getPolygonIds(services)).toHaveLength(2);
  });

  it.each([
    ['a failed request', createUnavailableResponse],
    ['an incomplete list', () => buildAlertsResponse([], { isComplete: false })],
    ['an old list', () => buildAlertsResponse([], { fetchedAt: formatTestTime(-20) })],
  ])('renders the unchecked-alerts notice after %s', async (_, getResponse) => {
    await openRadarWithAlerts(getResponse);

    expect(await screen.findByText(/Warnings may be missing from this map/)).toBeOnTheScreen();
  });

  it('draws the stored alerts of the place, not of the map area, after an offline start', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/alerts', () => buildAlertsResponse([WARNING]));
    services.http.stubRoute('/alerts/map', () => buildAlertsResponse([WARNING, WATCH]));
    await openRadar(services);
    await act(() => services.connectivity.setOnline(false));

    await restartApp(services);
    await pressControl('Radar', 'tab');

    expect(await screen.findByText('Alerts unknown')).toBeOnTheScreen();
    expect(getPolygonIds(services)).toEqual(['warning']);
  });

  it('renders a new warning for the place although it has no polygon', async () => {
    const services = await openRadar();
    services.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert({ polygon: null })]));

    await advanceTime(MINUTE_MS);
    await pressControl('Severe Thunderstorm Warning, May include this place');

    expect(await screen.findByText('Go indoors now.')).toBeOnTheScreen();
  });

  it('renders a notice that alerts are not offered around the place', async () => {
    const services = createRadarServices();
    services.http.stubRoute('/alerts', () => buildAlertsResponse([], { isInCoverageArea: false }));

    await openRadar(services);

    expect(await screen.findByText('Alerts cover the US only')).toBeOnTheScreen();
  });

  it('reports no failed check for a place outside both alert and radar coverage', async () => {
    const services = createRadarServices([{ ...KANSAS_CITY, coordinates: { lat: 51.5, lon: 0 } }]);
    services.http.stubRoute('/alerts', () => buildAlertsResponse([], { isInCoverageArea: false }));
    services.http.stubRoute('/alerts/map', createUnavailableResponse);

    await renderRadar(services);

    expect(screen.getByText('Alerts cover the US only')).toBeOnTheScreen();
    expect(screen.queryByText('Alerts unknown')).toBeNull();
  });

  it('renders a notice that the polygons are switched off', async () => {
    const services = await openRadarWithAlerts();

    await pressControl(/change layer/);
    await pressControl('Alert areas', 'switch');
    await pressControl('Close');

    expect(getPolygonIds(services)).toEqual([]);
    expect(await screen.findByText('Alert areas hidden')).toBeOnTheScreen();
  });
});
