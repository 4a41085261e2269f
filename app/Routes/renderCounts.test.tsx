import '@shopify/flash-list/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as appTextModule from '@Components/AppText';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { advanceTime, openDeepLink, pressControl } from '@Dev/testing/interactions';
import { buildObservationSeries } from '@Dev/testing/observationFixtures';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { createRadarServices } from '@Dev/testing/radarScreen';
import { renderApp } from '@Dev/testing/renderApp';
import { seedStore } from '@Dev/testing/seededServices';
import { FRAME_DURATION_MS, NEWEST_FRAME_DURATION_MS } from '@Hooks/Radar/useFrameLoop';
import { observationsStore } from '@Stores/observationsStore';

import { App } from '../../App';

const STEP_COUNT = 10;

const handleCommit = jest.fn();
// A Profiler counts commits, but not the size of each. Every row and card renders text.
const renderText = jest.spyOn(appTextModule, 'AppText');

async function countRenders(runStep, stepCount = STEP_COUNT) {
  jest.clearAllMocks();
  for (let step = 1; step <= stepCount; step += 1) await runStep(step);
  return { commitCount: handleCommit.mock.calls.length, textCount: renderText.mock.calls.length };
}

/** Returns services whose cache holds the forecast of `placeCount` places. */
async function createCachedServices(placeCount) {
  const services = createRadarServices(
    Array.from({ length: placeCount }, (_, index) => ({
      ...KANSAS_CITY,
      id: `place-${index}`,
      coordinates: { lat: 39.1, lon: -94.6 - index },
    })),
  );
  seedStore(services, observationsStore, { stationId: 'KMCI' });
  services.http.stubRoute('/alerts', () => buildAlertsResponse());
  services.http.stubRoute('/observations', () => buildObservationSeries(Array(72).fill({})));
  await renderApp(services);
  await openDeepLink(services, 'places');
  expect(services.http.getRequestUrls('/forecast')).toHaveLength(placeCount);
  await screen.unmount();
  return services;
}

const findScrollView = (element) =>
  element.type === 'RCTScrollView' ? element : findScrollView(element.parent);

async function scrollTo(element, y) {
  await fireEvent.scroll(element, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 8000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

async function measureInteractions(placeCount) {
  const services = await createCachedServices(placeCount);
  const startUp = await countRenders(async () => {
    await render(
      <Profiler id="app" onRender={handleCommit}>
        <App services={services} />
      </Profiler>,
    );
    await advanceTime(0);
  }, 1);

  await openDeepLink(services, 'dashboard');
  const dashboard = screen.getByTestId('dashboard-scroll');
  const dashboardScroll = await countRenders((step) => scrollTo(dashboard, step * 100));

  await openDeepLink(services, 'forecast');
  await fireEvent(screen.getByLabelText(/^Hourly chart/), 'layout', {
    nativeEvent: { layout: { width: 326 } },
  });
  const chartDrag = await countRenders((step) =>
    act(() => fireGestureHandler(getByGestureTestId('chart-pan'), [{ x: step * 30 }])),
  );

  await openDeepLink(services, 'radar');
  await advanceTime(NEWEST_FRAME_DURATION_MS);
  const radarPlayback = await countRenders(() => advanceTime(FRAME_DURATION_MS));

  await openDeepLink(services, 'observations');
  await pressControl('72 h', 'radio');
  const list = findScrollView(await screen.findByLabelText(/^Temperature: 72 pass/));
  const listScroll = await countRenders((step) => scrollTo(list, step * 300));

  await screen.unmount();
  return { startUp, dashboardScroll, chartDrag, radarPlayback, listScroll };
}

it('renders as often with the maximum place count as with one neighbor', async () => {
  const expectedCounts = await measureInteractions(2);

  const counts = await measureInteractions(MAX_PLACE_COUNT);

  expect(counts).toEqual(expectedCounts);
  expect(Object.values(counts).map(({ commitCount }) => commitCount)).not.toContain(0);
});
