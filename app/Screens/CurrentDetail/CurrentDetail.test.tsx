import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildDay, buildForecast } from '@Dev/testing/forecastFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { buildQuarterHours } from '@Dev/testing/nowcastFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';
import { useCurrentLocationUpdates } from '@Hooks/Places/useCurrentLocationUpdates';

import { CurrentDetail } from './CurrentDetail';

async function openCurrentDetail(overrides = {}, alerts = []) {
  const services = createSeededServices();
  services.http.stubRoute('/forecast', () => buildForecast(overrides));
  services.http.stubRoute('/alerts', () => buildAlertsResponse(alerts));
  await renderScreen({ CurrentDetail }, { services });
}

it('shows each field in the units of the locale', async () => {
  const expectedLabels = [
    'Temperature, 84°. Feels like 89° in the humidity.',
    'Humidity, 65%. The dew point is 71°, which feels muggy.',
    'Wind · 220°, 14 mph. From the southwest, gusts to 24 mph.',
    'Pressure, 29.77 inHg. Falling: down 0.06 inHg in three hours.',
    'Visibility, 10 mi. A clear view.',
    'Cloud cover, 55%. Partly cloudy.',
    'Sunset, 8:00 PM. Rose at 6:00 AM, for 14 h 0 min of daylight.',
  ];

  await openCurrentDetail();

  expectedLabels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

it('labels the values as a model estimate, with its time', async () => {
  await openCurrentDetail();

  expect(screen.getByText('Model estimate for 1:41 PM')).toBeOnTheScreen();
});

it('describes no missing value as zero, calm or steady', async () => {
  const missingValues = {
    windKt: null,
    windDirDeg: null,
    gustKt: null,
    pressureChangeHpa: null,
    visibilityM: null,
  };
  const expectedLabels = [
    'Wind, —. Direction and gusts aren’t available.',
    'Pressure, 29.77 inHg. The trend isn’t available.',
    'Visibility, —. Not in this forecast.',
  ];

  await openCurrentDetail({ current: { ...buildForecast().current, ...missingValues } });

  expectedLabels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

it('replaces sunrise and sunset with a note when daylight is polar_night', async () => {
  await openCurrentDetail({
    daily: [buildDay(0, { daylight: 'polar_night', sunrise: null, sunset: null })],
  });

  expect(screen.getByText(/^Polar night/)).toBeOnTheScreen();
});

it('sums only the 15-minute intervals that have not ended', async () => {
  const quarterHourly = ['18:15', '18:30', '18:45'].map((time) => ({
    time: `2027-05-14T${time}:00Z`,
    precipMm: 2.54,
  }));

  await openCurrentDetail({ quarterHourly });

  expect(screen.getByText('0.20 in expected by 2:00 PM')).toBeOnTheScreen();
});

it('renders a total with a missing interval as a minimum', async () => {
  await openCurrentDetail({ quarterHourly: buildQuarterHours([2.54, null]) });

  expect(screen.getByText('At least 0.10 in expected by 2:00 PM')).toBeOnTheScreen();
});

it('links to an alert that includes the place', async () => {
  await openCurrentDetail({}, [buildAlert({ event: 'High Wind Warning' })]);

  expect(screen.getByRole('button', { name: /High Wind Warning/ })).toBeOnTheScreen();
});

it('shows a notice when the alerts request fails', async () => {
  const services = createSeededServices();
  services.http.stubRoute('/alerts', () => Promise.reject(new Error('Network request failed')));

  await renderScreen({ CurrentDetail }, { services });

  expect(screen.getByText(/^Alerts not checked/)).toBeOnTheScreen();
});

it('ranks a fog advisory above a good visibility estimate', async () => {
  await openCurrentDetail({}, [buildAlert({ event: 'Dense Fog Advisory' })]);

  expect(screen.getByLabelText(/^Visibility, 10 mi. Follow the Dense Fog/)).toBeOnTheScreen();
});

it('does not describe the visibility as clear in heavy rain', async () => {
  await openCurrentDetail({ current: { ...buildForecast().current, weatherCode: 65 } });

  expect(screen.getByLabelText(/^Visibility, 10 mi. Can drop quickly/)).toBeOnTheScreen();
});

it('shows a warning after the location permission is revoked', async () => {
  function UpdatingCurrentDetail() {
    useCurrentLocationUpdates();
    return <CurrentDetail />;
  }
  const services = createSeededServices([]);
  const { location } = await renderScreen({ CurrentDetail: UpdatingCurrentDetail }, { services });
  await pressControl('Use my location');

  location.permission = 'denied';
  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/^Your phone isn’t sharing its location/)).toBeOnTheScreen();
});
