import { act, screen } from '@testing-library/react-native';

import { getTafTime } from '@Dev/testing/aviationFixtures';
import { buildAviationResponse, createAviationServices } from '@Dev/testing/aviationServices';
import { stubImagery } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';
import { buildAdvisory, buildAircraftReport, buildGairmet } from '@Dev/testing/routeFixtures';

import { StationMap } from './StationMap';

async function openMap() {
  const services = createAviationServices();
  const advisories = [buildAdvisory(), buildGairmet(0), buildGairmet(6)];
  const sources = [{ name: 'sigmets', state: 'current', coveredUntil: getTafTime(2) }];
  stubImagery(services);
  services.http.stubRoute('/aviation/hazards', () =>
    buildAviationResponse({ advisories, sources }),
  );
  services.http.stubRoute('/aviation/pireps/map', () =>
    buildAviationResponse({ reports: [buildAircraftReport()], totalCount: 1 }),
  );
  await renderScreen({ StationMap }, { services });
  await screen.findByText('2 advisories');
  return services;
}

const listPolygonIds = ({ map }) => map.getLatestMap().polygons.map(({ id }) => id);

it('filters advisories by time, and says that later SIGMETs can be missing', async () => {
  const services = await openMap();

  await pressControl('6 PM', 'radio');

  expect(listPolygonIds(services)).toEqual(['icing-6']);
  expect(screen.getByText('SIGMETs cover only until 3 PM')).toBeOnTheScreen();
});

it('renders the time zone of a later hour', async () => {
  await openMap();

  await pressControl('6 PM', 'radio');

  expect(screen.getByText(/^Advisories for 6 PM your time \(2300Z\)/)).toBeOnTheScreen();
});

it('does not report an absence of advisories while a feed is unavailable', async () => {
  const services = createAviationServices();
  services.http.stubRoute('/aviation/hazards', () =>
    buildAviationResponse({ advisories: [], sources: [{ name: 'sigmets', state: 'unavailable' }] }),
  );

  await renderScreen({ StationMap }, { services });

  expect(await screen.findByText('SIGMETs couldn’t be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('No advisory matches here')).toBeNull();
});

it('keeps thunderstorms at an altitude above their tops', async () => {
  const services = await openMap();
  await pressControl('Map layers');

  await pressControl('FL420', 'radio');

  expect(listPolygonIds(services)).toEqual(['convective']);
});

it('decodes the advisories under a tap', async () => {
  const { map } = await openMap();

  await act(() => map.getLatestMap().onPress({ lat: 39, lon: -94 }));

  expect(await screen.findByText('1 PM to 3 PM your time · 1800Z to 2000Z')).toBeOnTheScreen();
  expect(screen.getByText('10,000 ft to FL220')).toBeOnTheScreen();
});

it('opens a pilot report from its overlay', async () => {
  await openMap();
  await pressControl('Map layers');
  await pressControl('Pilot reports', 'switch');
  await pressControl('Close');

  await pressControl(/^Pilot report · 5,000/);

  expect(getRequestedRoute().params.raw).toBe(buildAircraftReport().raw);
});

it('shows radar only after its overlay is switched on', async () => {
  const { map } = await openMap();
  await pressControl('Map layers');
  expect(map.getLatestMap().tileOverlays).toEqual([]);

  await pressControl('Radar', 'switch');
  await advanceTime(REQUEST_CHAIN_DURATION_MS);

  expect(map.getLatestMap().tileOverlays).toHaveLength(1);
});
