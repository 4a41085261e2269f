import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { WIDGET_KINDS } from '@Constants/widgets';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildDay, buildForecast } from '@Dev/testing/forecastFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';
import { WIDGET_SIZE } from '@Dev/testing/widgetDevice';

import { getTravelContent } from '../widgetContent';
import { summarizeAlerts } from '../widgetWarnings';
import { buildWidgetView } from './buildWidgetView';

const LINE_HEIGHT_RATIO = 1.33;

function buildView(
  kind,
  { elapsedMs = 0, forecast = buildForecast(), alerts = buildAlertsResponse(), ...options } = {},
) {
  const travel = { ...summarizeAlerts(alerts), forecast, isOutdated: false };
  const content = getTravelContent(kind, travel, true);
  return buildWidgetView(content, {
    size: WIDGET_SIZE,
    now: TEST_TIME + elapsedMs,
    units: { temp: 'C', wind: 'kt', time: 'h24' },
    isHighContrast: false,
    textScale: 1,
    ...options,
  });
}

const buildLabel = (kind, options) => buildView(kind, options).accessibilityLabel;

function measureHeight(node) {
  if (node.type === 'svg') return node.height;
  if (node.type === 'text') return node.fontSize * LINE_HEIGHT_RATIO;
  const heights = node.children.map(measureHeight);
  return node.type === 'row'
    ? Math.max(0, ...heights)
    : heights.reduce((sum, height) => sum + height, 0);
}

it('starts the hours after the current time', () => {
  expect(buildLabel('hourly', { elapsedMs: 3 * HOUR_MS })).toContain('13:41. 17:00, 20°');
});

it('replaces the current conditions with the hourly row after an hour', () => {
  expect(buildLabel('current', { elapsedMs: 59 * MINUTE_MS })).toContain('29°, Partly cloudy');
  expect(buildLabel('current', { elapsedMs: 61 * MINUTE_MS })).toContain('20°, Clear');
});

it('drops the days before today', () => {
  const days = buildLabel('daily', { elapsedMs: DAY_MS }).match(/(Today|Fri|Sat|Sun|Mon)(?=[,:])/g);

  expect(days).toEqual(['Today', 'Sun', 'Mon']);
});

it('marks data from an age of 90 minutes', () => {
  expect(buildLabel('current', { elapsedMs: 89 * MINUTE_MS })).toContain('Updated 13:41');
  expect(buildLabel('current', { elapsedMs: 90 * MINUTE_MS })).toContain('Old · 13:41');
});

it('formats the update time in the time zone of the device', () => {
  const forecast = buildForecast({ timeZone: 'America/Denver' });

  expect(buildLabel('current', { forecast })).toMatch(/Updated 13:41$/);
});

it.each([
  ['missing', () => null],
  ['incomplete', () => buildAlertsResponse([], { isComplete: false })],
  [
    'stale',
    () =>
      buildAlertsResponse([], { fetchedAt: new Date(TEST_TIME - 90 * MINUTE_MS).toISOString() }),
  ],
])('replaces the update time when the alerts response is %s', (_, buildAlerts) => {
  expect(buildLabel('current', { alerts: buildAlerts() })).toMatch(/Alerts not checked$/);
});

describe('outside alert coverage', () => {
  const buildUncoveredLabel = (options) =>
    buildLabel('current', {
      alerts: buildAlertsResponse([], { isInCoverageArea: false }),
      ...options,
    });

  it.each([
    [330, 'Alerts not offered · 13:41'],
    [156, 'Alerts n/a · 13:41'],
  ])('labels a widget of width %d with "%s"', (width, expectedText) => {
    expect(buildUncoveredLabel({ size: { width, height: 156 } })).toContain(expectedText);
  });

  it('marks a stale forecast', () => {
    expect(buildUncoveredLabel({ elapsedMs: 90 * MINUTE_MS })).toContain('Old · 13:41');
  });
});

describe('under a warning that ends at 14:41', () => {
  const buildWarnedLabel = (kind, event, options) =>
    buildLabel(kind, { alerts: buildAlertsResponse([buildAlert({ event })]), ...options });

  it.each(['Tornado Warning', 'Severe Thunderstorm Warning'])(
    'marks only the hours of a %s as stormy',
    (event) => {
      expect(buildWarnedLabel('hourly', event)).toContain(
        '14:00, 20°, Storms nearby. 15:00, 20°, Clear',
      );
    },
  );

  it('marks only today as stormy', () => {
    const conditions = buildWarnedLabel('daily', 'Tornado Warning').match(/Storms nearby|Clear/g);

    expect(conditions).toEqual(['Storms nearby', 'Clear', 'Clear']);
  });

  it('keeps the forecast under a warning of another hazard', () => {
    expect(buildWarnedLabel('hourly', 'Extreme Heat Warning')).toContain('14:00, 20°, Clear');
  });

  it('restores the forecast after the end', () => {
    const label = buildWarnedLabel('daily', 'Tornado Warning', { elapsedMs: HOUR_MS });

    expect(label).not.toContain('Storms');
  });
});

it.each(WIDGET_KINDS)('shows no weather in a %s widget after the last row', (kind) => {
  expect(buildLabel(kind, { elapsedMs: 11 * DAY_MS })).toBe(
    'Near you. Forecast expired – connect to update. Old · May 14 13:41',
  );
});

it('shows missing values and an unknown weather code as unavailable', () => {
  const current = { ...buildForecast().current, tempC: null, weatherCode: 1234 };
  const daily = [buildDay(0, { minC: null, maxC: null })];

  const view = buildView('daily', { forecast: buildForecast({ current, daily }) });

  expect(view.accessibilityLabel).toContain(
    '—, Conditions unavailable. High\u00a0—\u00a0· Low\u00a0—',
  );
  expect(JSON.stringify(view)).not.toContain('NaN');
});

it('shows more days in a taller widget', () => {
  const countDays = (height) =>
    buildLabel('daily', { size: { width: 330, height } }).match(/Clear/g).length;

  expect([countDays(170), countDays(360)]).toEqual([5, 10]);
});

describe.each(WIDGET_KINDS)('a %s widget', (kind) => {
  it.each([
    [110, 110, 1],
    [170, 200, 1],
    [330, 156, 1],
    [330, 250, 1],
    [330, 200, 2],
  ])('fits its rows and update time in %d × %d at text scale %d', (width, height, textScale) => {
    const { rows, padding } = buildView(kind, { size: { width, height }, textScale });

    expect(measureHeight({ type: 'column', children: rows })).toBeLessThanOrEqual(
      height - 2 * padding,
    );
    expect(JSON.stringify(rows)).toContain('Updated 13:41');
  });
});
