import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { advanceTime } from '@Dev/testing/interactions';
import { buildNowcast, buildQuarterHours } from '@Dev/testing/nowcastFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';

import { Dashboard } from '../Dashboard';

const CHART_LABEL = 'Precipitation by the minute';
const LATER_RAIN = buildNowcast((minutes) => (minutes >= 10 ? 0.6 : 0));

async function renderCard(getNowcast, forecastOverrides = {}, alerts = []) {
  const services = createSeededServices();
  const quarterHourly = buildQuarterHours(Array(12).fill(0));
  seedStore(services, dashboardStore, createLayout(['current', 'nextHour']));
  services.http.stubRoute('/forecast', () =>
    buildForecast({ quarterHourly, ...forecastOverrides }),
  );
  services.http.stubRoute('/alerts', () => buildAlertsResponse(alerts));
  if (getNowcast) services.http.stubRoute('/nowcast', getNowcast);
  return renderScreen({ Dashboard }, { services, isTab: true });
}

describe('Dashboard next hour card', () => {
  it('sends only the grid point', async () => {
    const { http } = await renderCard(() => LATER_RAIN);

    expect([...http.getRequestUrls('/nowcast')[0].searchParams]).toEqual([['grid', '39.1,-94.6']]);
  });

  it('counts down with the clock', async () => {
    await renderCard(() => LATER_RAIN);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Light rain in about 9 min')).toBeOnTheScreen();
  });

  it('steps through the chart with screen reader actions', async () => {
    await renderCard(() => LATER_RAIN);
    const event = { nativeEvent: { actionName: 'increment' } };

    await fireEvent(screen.getByLabelText(CHART_LABEL), 'accessibilityAction', event);
    await fireEvent(screen.getByLabelText(CHART_LABEL), 'accessibilityAction', event);

    expect(screen.getByLabelText(CHART_LABEL)).toHaveAccessibilityValue({
      text: /^1:51\sPM · Light rain, 0.02\sin\/h$/,
    });
  });

  it('has no chart on a dry hour', async () => {
    await renderCard(() => buildNowcast(() => 0));

    expect(screen.getByText('Dry for the next hour')).toBeOnTheScreen();
    expect(screen.queryByLabelText(CHART_LABEL)).toBeNull();
  });

  it('renders the model as the source when the radar is unavailable', async () => {
    await renderCard(undefined);

    expect(screen.getByText(/^Dry .* Model estimate, radar is unavailable/)).toBeOnTheScreen();
  });

  it('does not use a stale forecast', async () => {
    await renderCard(undefined, { fetchedAt: '2027-05-14T17:30:00Z' });

    expect(await screen.findByText('The next hour could not be checked')).toBeOnTheScreen();
  });

  it('replaces a dry condition in the header while the radar sees rain', async () => {
    await renderCard(() => buildNowcast(() => 20));

    expect(screen.getByTestId('current-card')).toHaveTextContent(/Heavy rain/);
  });
});

describe('Dashboard under a storm warning', () => {
  it('shows "Storms nearby" in the header before the rain arrives', async () => {
    await renderCard(() => LATER_RAIN, {}, [buildAlert()]);

    expect(screen.getByTestId('current-card')).toHaveTextContent(/Storms nearby/);
  });

  it('omits the dry status', async () => {
    await renderCard(() => buildNowcast(() => 0), {}, [buildAlert()]);

    expect(screen.queryByText('Dry for the next hour')).toBeNull();
  });
});
