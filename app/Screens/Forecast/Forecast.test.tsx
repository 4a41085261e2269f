import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CHART_VIEWS } from '@Components/Chart/chartViews';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildAirQuality, buildDay, buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';

import { Forecast } from './Forecast';

const STORM_HOUR = buildHour(14, {
  weatherCode: 95,
  precipType: 'rain',
  precipMm: 5.6,
  precipProbPct: 80,
  gustKt: 33,
  cloudPct: 90,
});

const getChart = () => screen.getByRole('adjustable', { name: /Hourly chart/ });

async function openForecast(hour = STORM_HOUR) {
  const services = createSeededServices();
  services.http.stubRoute('/forecast', () =>
    buildForecast({ hourly: buildForecast().hourly.with(14, hour) }),
  );
  await renderScreen({ Forecast }, { services });
  await fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 326 } } });
  return services;
}

async function dragChartTo(x) {
  await act(() => fireGestureHandler(getByGestureTestId('chart-pan'), [{ x }]));
}

it('steps through the hours with accessibility actions', async () => {
  await openForecast();

  await fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(getChart()).toHaveAccessibilityValue({
    text: 'Fri 2\u00a0PM, 68°, Feels like 68°, Thunderstorm, Rain 0.22 in (80%), Gusts 38 mph, Cloud 90%',
  });
});

it('selects the last hour when a drag leaves the chart', async () => {
  await openForecast();

  await dragChartTo(900);

  expect(screen.getByText('Sat 1 PM · 68° · Feels like 68°')).toBeOnTheScreen();
});

it('plays one haptic per chart step', async () => {
  const { system } = await openForecast();

  await dragChartTo(900);
  await dragChartTo(910);

  expect(system.hapticCount).toBe(1);
});

it('does not render the plot or its labels during a drag', async () => {
  await openForecast();
  // The plot and the labels read many hours, and the cursor reads one.
  const getValue = jest.spyOn(CHART_VIEWS.temperature, 'getValue');

  await dragChartTo(200);

  expect(getValue).toHaveBeenCalledTimes(1);
});

it('opens a selected day on its summary, without a tooltip', async () => {
  await openForecast();

  await pressControl(/^Sun,/);

  expect(screen.getByText('Sunday, May 16')).toBeOnTheScreen();
  expect(screen.getByText('Mostly clear and dry, with light wind.')).toBeOnTheScreen();
  expect(screen.queryByTestId('chart-tooltip')).toBeNull();
});

it('opens an alert that includes the place', async () => {
  const services = createSeededServices();
  const alert = buildAlert({ event: 'High Wind Warning' });
  services.http.stubRoute('/alerts', () => buildAlertsResponse([alert]));
  await renderScreen({ Forecast }, { services });

  await pressControl(/High Wind Warning/);

  expect(getRequestedRoute()).toEqual({ name: 'AlertDetail', params: { alertId: alert.id } });
});

it.each([
  [false, 1],
  [true, 0],
])(
  'for alerts with isComplete %p, shows %d notices of a failed check',
  async (isComplete, expectedCount) => {
    const services = createSeededServices();
    services.http.stubRoute('/alerts', () => ({ ...buildAlertsResponse([]), isComplete }));

    await renderScreen({ Forecast }, { services });

    expect(screen.queryAllByText(/^Alerts not checked/)).toHaveLength(expectedCount);
  },
);

it('shows a notice for a forecast whose last day has passed', async () => {
  const services = createSeededServices();
  services.http.stubRoute('/forecast', () => buildForecast({ daily: [buildDay(-1)] }));

  await renderScreen({ Forecast }, { services });

  expect(screen.getByText(/forecast has run out/)).toBeOnTheScreen();
});

it('steps to the next day', async () => {
  await openForecast();

  await pressControl('Next day');

  expect(screen.getByText('Saturday, May 15')).toBeOnTheScreen();
});

it('closes the tooltip when it is pressed', async () => {
  await openForecast();
  await dragChartTo(900);

  await pressControl(/Feels like 68°/);

  expect(screen.queryByTestId('chart-tooltip')).toBeNull();
});

it.each([
  ['Clouds', '10% to 90%'],
  ['Humidity', '50% to 50%'],
  ['Air quality', '42 to 42'],
])('charts %s', async (name, expectedRange) => {
  const { http } = await openForecast();
  http.stubRoute('/air-quality', () => buildAirQuality());

  await pressControl(name, 'radio');

  expect(
    await screen.findByLabelText(`Hourly chart, ${name} from ${expectedRange}`),
  ).toBeOnTheScreen();
});

it('draws no line for a field that the response lacks', async () => {
  const services = createSeededServices();
  const hourly = buildForecast().hourly.map((hour) => ({ ...hour, humidityPct: undefined }));
  services.http.stubRoute('/forecast', () => buildForecast({ hourly }));

  await renderScreen({ Forecast }, { services, params: { view: 'humidity' } });

  expect(screen.getByText('Not available for these hours')).toBeOnTheScreen();
});

it('renders an air quality failure inside the chart', async () => {
  const { connectivity } = await openForecast();
  await act(() => connectivity.setOnline(false));

  await pressControl('Air quality', 'radio');

  expect(
    screen.getByRole('adjustable', { name: 'No data yet – connect to load' }),
  ).toBeOnTheScreen();
});

it('labels the freezing line when the axis includes it', async () => {
  await openForecast(buildHour(14, { tempC: -2 }));

  expect(within(getChart()).getByText('32°')).toBeOnTheScreen();
});

it.each([
  [20, 'wind up to 23 mph'],
  [null, 'wind up to —'],
])('with an hour of %s knots, a row says "%s"', async (windKt, expectedText) => {
  await openForecast(buildHour(14, { windKt }));

  expect(screen.getAllByTestId('daily-row')[0]).toHaveAccessibleName(new RegExp(expectedText));
});

it('adds dates when weekdays repeat', async () => {
  await openForecast();
  expect(screen.queryByText('May 15')).toBeNull();

  await pressControl('10 days', 'radio');

  expect(screen.getAllByText(/^May (15|22)$/)).toHaveLength(2);
});

it.each([
  ['rain', 'Rain'],
  ['snow', 'Snow'],
])('labels the precipitation view for precipType %s', async (precipType, expectedName) => {
  await openForecast(buildHour(14, { precipType }));

  expect(screen.getByRole('radio', { name: expectedName })).toBeOnTheScreen();
});

it.each([
  [326, 0],
  [1100, 5],
])(
  'at a width of %d points, shows the condition text in %d daily rows',
  async (width, expectedCount) => {
    await openForecast();
    const outlook = screen.getByTestId('daily-outlook');

    await fireEvent(outlook, 'layout', { nativeEvent: { layout: { width } } });

    expect(within(outlook).queryAllByText(/clear|cloudy/i)).toHaveLength(expectedCount);
  },
);
