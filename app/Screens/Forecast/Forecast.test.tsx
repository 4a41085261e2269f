import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CHART_VIEWS } from '@Components/Chart/chartViews';
import { buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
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
    text: 'Fri 2\u00a0PM · Thunderstorm, 68°, Wind S 6 mph, Rain · 80% 0.22 in, Gusts 38 mph, Cloud cover 90%',
  });
});

it('selects the last hour when a drag leaves the chart', async () => {
  await openForecast();

  await dragChartTo(900);

  expect(screen.getByText('Sat 1 PM · Clear')).toBeOnTheScreen();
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

it('shows the hours of a selected day', async () => {
  await openForecast();

  await pressControl(/^Sun,/);

  expect(screen.getByText('Sun, May 16')).toBeOnTheScreen();
  expect(screen.getByText('Sun 12 AM · Clear')).toBeOnTheScreen();
});

it('labels the cloud view with cloud cover', async () => {
  await openForecast();

  await pressControl('Clouds', 'radio');

  expect(getChart()).toHaveTextContent(/^10%Now/);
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
