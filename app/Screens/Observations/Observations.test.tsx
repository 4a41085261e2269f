import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { RUNWAYS } from '@Dev/testing/aviationFixtures';
import { pressControl } from '@Dev/testing/interactions';
import {
  buildObservationSeries,
  buildSuspectRow,
  OBSERVATION_RAW,
} from '@Dev/testing/observationFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { observationsStore } from '@Stores/observationsStore';
import { personalLimitsStore } from '@Stores/personalLimitsStore';

import { Observations } from './Observations';

const SPIKE = buildSuspectRow(35, {
  code: 'spike',
  comparedValue: 20,
  comparedTime: '2027-05-14T15:53:00Z',
});
const SERIES = buildObservationSeries([{ raw: null }, {}, { rows: { dew_point: SPIKE } }, {}]);
const SERIES_WITH_OLD_GAP = buildObservationSeries([{ raw: null }, ...Array(7).fill({})]);

function createServices(series = SERIES) {
  const services = createSeededServices([]);
  seedStore(services, observationsStore, { stationId: 'KMCI' });
  services.http.stubRoute('/observations', () => series);
  return services;
}

const openObservations = (services = createServices()) =>
  renderScreen({ Observations }, { services });

const getLastQuery = (services) => services.http.getRequestUrls('/observations').at(-1).search;

it('shows the counts and charts the field that has a suspect value', async () => {
  await openObservations();

  expect(
    await screen.findByRole('radio', { name: 'Dew point: 2 pass, 1 suspect, 1 missing' }),
  ).toBeChecked();
  expect(
    screen.getByText('Fri 1653Z: Jumped 27 °F in an hour, then dropped back.'),
  ).toBeOnTheScreen();
});

it.each([
  ['1 suspect value, 5 missing', SERIES],
  ['5 missing values', SERIES_WITH_OLD_GAP],
  ['Every value passed', buildObservationSeries([{}, {}])],
])('opens with the headline "%s"', async (expectedHeadline, series) => {
  await openObservations(createServices(series));

  expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
});

it('steps through the selected field with accessibility actions', async () => {
  await openObservations();
  await pressControl(/^Wind:/, 'radio');
  const chart = screen.getByRole('adjustable', { name: 'Wind chart' });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Fri 1653Z · 180° at 10 kt' });
});

it('expands a row to its reason and raw report', async () => {
  await openObservations();

  await pressControl(/^Fri 1653Z.*Dew point 95 °F, suspect/);

  expect(screen.getByText(/^Dew point: Jumped 27 °F/)).toBeOnTheScreen();
  expect(screen.getByText(OBSERVATION_RAW)).toBeOnTheScreen();
});

describe('with personal limits', () => {
  const lowReport = { ceilingFt: 800, windDirDeg: 290, gustKt: 25 };

  function openWithLimits(latestReport, limits = { ceiling: 2500, crosswind: 12 }) {
    const services = createServices(buildObservationSeries([{}, latestReport]));
    seedStore(services, personalLimitsStore, { day: limits });
    services.http.stubRoute('/aviation/runways', () => RUNWAYS);
    return openObservations(services);
  }

  it('marks only the report that exceeds them', async () => {
    await openWithLimits(lowReport);

    await screen.findByText('Beyond your ceiling and crosswind limits');

    expect(screen.getAllByText(/^Beyond your/)).toHaveLength(1);
  });

  it.each([
    ['ceiling', { isCeilingKnown: false }],
    ['crosswind', { windDirDeg: null, rows: { wind: { value: null, qc: 'missing' } } }],
  ])('marks the %s limit as unchecked when its value is unknown', async (limitName, report) => {
    await openWithLimits(report);

    expect(
      await screen.findByText(`Not checked against your ${limitName} limit`),
    ).toBeOnTheScreen();
  });

  it('marks a ceiling limit above the height that NSC covers as unchecked', async () => {
    const cloudLayers = [{ description: 'No significant cloud', cover: 'NSC', baseFt: null }];

    await openWithLimits({ cloudLayers }, { ceiling: 6000 });

    expect(await screen.findByText('Not checked against your ceiling limit')).toBeOnTheScreen();
  });

  it('does not store the runways of a station that has no station card', async () => {
    const services = await openWithLimits(lowReport);

    await screen.findByText(/crosswind limits$/);

    expect(services.storage.cache.getItem('responseIndex')).not.toContain('runways');
  });
});

it('filters the table to reports with missing values', async () => {
  await openObservations();

  await pressControl('Missing 1', 'radio');

  expect(screen.getByRole('button', { name: /^Fri \d{4}Z/ })).toHaveAccessibleName(
    'Fri 1453Z. No report',
  );
});

it('starts with the station nearest to the selected place', async () => {
  const services = createSeededServices();
  services.http.stubRoute('/aviation/stations', () => ({
    source: SERIES.source,
    fetchedAt: SERIES.fetchedAt,
    stations: [{ icao: 'KMKC', weatherCodes: [], name: 'Downtown', lat: 39.12, lon: -94.59 }],
  }));

  await openObservations(services);

  expect(await screen.findByRole('button', { name: 'Change station, KMKC' })).toBeOnTheScreen();
  expect(getLastQuery(services)).toBe('?stationId=KMKC&hours=72');
});

it('asks for a station when there is no place', async () => {
  const services = await openObservations(createSeededServices([]));

  await pressControl('Choose a station');
  await userEvent.paste(await screen.findByLabelText('Station ID or airport name'), 'kstl');
  await pressControl(/Use KSTL/);

  expect(getLastQuery(services)).toBe('?stationId=KSTL&hours=72');
});

it('shows the last span offline after a restart', async () => {
  const services = await openObservations();
  await pressControl('72 h', 'radio');
  await screen.findByText(/reports checked$/);

  await screen.unmount();
  services.connectivity.setOnline(false);
  await openObservations(services);

  expect(await screen.findByRole('radio', { name: '72 h' })).toBeChecked();
  expect(screen.getByText(/reports checked$/)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('changes the span while offline', async () => {
  const services = await openObservations(createServices(SERIES_WITH_OLD_GAP));
  await screen.findByRole('radio', { name: 'Wind: 7 pass, 0 suspect, 1 missing' });
  await act(() => services.connectivity.setOnline(false));

  await pressControl('6 h', 'radio');

  expect(screen.getByLabelText('Wind: 6 pass, 0 suspect, 0 missing')).toBeOnTheScreen();
});

it('keeps the charted field when the span changes', async () => {
  await openObservations();
  await pressControl(/^Wind:/, 'radio');

  await pressControl('72 h', 'radio');

  expect(screen.getByRole('adjustable', { name: 'Wind chart' })).toBeOnTheScreen();
});

it('shows no counts or export for a station without reports', async () => {
  await openObservations(createServices(buildObservationSeries([])));

  expect(await screen.findByText('No report found')).toBeOnTheScreen();
  expect(screen.queryByText(/reports checked$/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Share as CSV' })).toBeNull();
});

it('shares a CSV file', async () => {
  const services = await openObservations();

  await pressControl('Share as CSV');

  expect(services.share.sharedFiles.map(({ name }) => name)).toEqual([
    'KMCI-observations-24h-2027-05-14T1841Z.csv',
  ]);
});

it('exports only the selected span', async () => {
  const services = await openObservations(createServices(SERIES_WITH_OLD_GAP));
  await pressControl('6 h', 'radio');

  await pressControl('Share as CSV');

  expect(services.share.sharedFiles[0].text.match(/^KMCI,/gm)).toHaveLength(6);
});

it('reports a failure to share', async () => {
  const services = await openObservations();
  jest.spyOn(services.share, 'shareCsvFile').mockRejectedValue(new Error('The disk is full'));

  await pressControl('Share as CSV');

  expect(await screen.findByText(/The CSV file couldn’t be shared/)).toBeOnTheScreen();
});

it('warns of a station that has stopped reporting', async () => {
  await openObservations(createServices(buildObservationSeries([{}, { raw: null }])));

  expect(await screen.findByText('No report since Fri 1653Z.')).toBeOnTheScreen();
});
