import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@Constants/durations';
import {
  buildMetar,
  buildTaf,
  buildTafPeriod,
  buildWind,
  RUNWAYS,
  VFR_CONDITIONS,
} from '@Dev/testing/aviationFixtures';
import {
  buildAviationResponse,
  createAviationServices,
  openAviation,
} from '@Dev/testing/aviationServices';
import { pressControl } from '@Dev/testing/interactions';
import { restartScreen } from '@Dev/testing/renderScreen';
import { buildAdvisory, buildGairmet } from '@Dev/testing/routeFixtures';
import { seedStore } from '@Dev/testing/seededServices';
import { personalLimitsStore } from '@Stores/personalLimitsStore';

function openWithAdvisories(advisories, sources = []) {
  const services = createAviationServices();
  services.http.stubRoute('/aviation/hazards', () =>
    buildAviationResponse({ advisories, sources }),
  );
  return openAviation(services);
}

it('leads with temperature, the runway into the wind and the next change', async () => {
  await openAviation(
    createAviationServices({ metar: buildMetar({ wind: buildWind(270, 18, 30) }) }),
  );

  expect(await screen.findByText('Runway 22 · crosswind 14–\u206023 kt')).toBeOnTheScreen();
  expect(screen.getByLabelText('Temp / dew, 24/22 °C')).toBeOnTheScreen();
  expect(screen.getByText('LIFR possible from 2 PM your time')).toBeOnTheScreen();
});

it('does not summarize a partly decoded TAF as VFR', async () => {
  const periods = [
    buildTafPeriod('BASE', [0, 24], VFR_CONDITIONS),
    buildTafPeriod('TEMPO', [1, 4], { validFrom: null, validTo: null }),
  ];

  await openAviation(createAviationServices({ taf: buildTaf({ periods }) }));

  expect(await screen.findByText(/^Part of this TAF isn’t on the timeline/)).toBeOnTheScreen();
  expect(screen.queryByText(/^VFR through/)).toBeNull();
});

it('warns that a stored TAF can be superseded', async () => {
  const { connectivity } = await openAviation();
  await screen.findByTestId('taf-readout');

  await act(() => connectivity.setOnline(false));
  jest.setSystemTime(Date.now() + 8 * HOUR_MS);
  await restartScreen();

  expect(await screen.findByText(/^TAFs were last checked 8 h ago/)).toBeOnTheScreen();
});

it('starts the readout inside a temporary period that is in effect', async () => {
  const periods = [
    buildTafPeriod('BASE', [0, 24], VFR_CONDITIONS),
    buildTafPeriod('TEMPO', [0, 4]),
  ];

  await openAviation(createAviationServices({ taf: buildTaf({ periods }) }));

  expect(await screen.findByTestId('taf-readout')).toHaveTextContent(
    /^Forecast for now.*At timesIFR/,
  );
});

it('steps along the timeline with device time, UTC and temporary conditions', async () => {
  await openAviation();

  await fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByTestId('taf-readout')).toHaveTextContent(
    /^3 PM your time · 2000ZIFR.*At timesLIFR/,
  );
});

it('marks exceeded limits in the observation and in each forecast period', async () => {
  const services = createAviationServices();
  seedStore(services, personalLimitsStore, { day: { ceiling: 2500, gust: 20 } });

  await openAviation(services);

  expect(await screen.findAllByText('Beyond your ceiling and gust limits')).toHaveLength(3);
});

it('checks the crosswind limit in the summary view', async () => {
  const services = createAviationServices({ metar: buildMetar({ wind: buildWind(270, 18, 30) }) });
  seedStore(services, personalLimitsStore, { day: { crosswind: 12 } });
  await openAviation(services);

  await pressControl('Show summaries only');

  expect(await screen.findByText('Beyond your crosswind limit')).toBeOnTheScreen();
});

it('reports an unchecked crosswind limit for a station without runways', async () => {
  const services = createAviationServices({ taf: null });
  services.http.stubRoute('/aviation/runways', () => ({ ...RUNWAYS, runways: [] }));
  seedStore(services, personalLimitsStore, { day: { crosswind: 12 } });

  await openAviation(services);

  await screen.findByText('No runway data');
  expect(screen.getByText('Not checked against your crosswind limit')).toBeOnTheScreen();
});

it('renders only the advisories that cover the station now', async () => {
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [-94, 39],
        [-93, 39],
        [-93, 40],
      ],
    ],
  };
  await openWithAdvisories([
    buildAdvisory(),
    buildAdvisory({ id: 'east', seriesId: '42C', geometry }),
    buildGairmet(6),
  ]);

  await pressControl(/^Convective SIGMET 41C/);

  expect(await screen.findByText('CONVECTIVE SIGMET 41C AREA SEV TS')).toBeOnTheScreen();
  expect(screen.queryByText(/42C|G-AIRMET/)).toBeNull();
});

it('renders a failed advisory feed', async () => {
  await openWithAdvisories([], [{ name: 'sigmets', state: 'unavailable' }]);

  expect(await screen.findByText('SIGMETs couldn’t be loaded')).toBeOnTheScreen();
});
