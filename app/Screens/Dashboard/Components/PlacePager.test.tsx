import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';
import { placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';

import { Dashboard } from '../Dashboard';

const PLACES = [...'ABCDE'].map((name) => ({ ...KANSAS_CITY, id: name, name }));
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const handleCommit = jest.fn();

const ProfiledDashboard = () => (
  <Profiler id="dashboard" onRender={handleCommit}>
    <Dashboard />
  </Profiler>
);

async function renderDashboard({ selectedId = 'C', settings = {}, alerts = [] } = {}) {
  const services = createSeededServices(PLACES);
  seedStore(services, placesStore, { selectedId });
  seedStore(services, settingsStore, settings);
  seedStore(services, dashboardStore, createLayout(['current', 'alerts']));
  services.http.stubRoute('/alerts', () => buildAlertsResponse(alerts));
  return renderScreen(
    { Dashboard: ProfiledDashboard, Settings: () => null },
    { services, isTab: true },
  );
}

const listPlayStates = () =>
  screen
    .queryAllByTestId('sky-layer', INCLUDE_HIDDEN)
    .map((layer) => StyleSheet.flatten(layer.props.jestInlineStyle).animationPlayState);

describe('pager', () => {
  it('mounts only the selected place and its neighbors', async () => {
    await renderDashboard();

    expect(screen.getAllByTestId('current-card', INCLUDE_HIDDEN)).toHaveLength(3);
  });

  it('hides the neighbors from screen readers', async () => {
    await renderDashboard();

    expect(screen.getAllByText('No active alerts')).toHaveLength(1);
  });

  it.each([
    ['a swipe to the left', 'C', -600, 'D'],
    ['a swipe to the right', 'C', 600, 'B'],
    ['a short drag', 'C', -40, 'C'],
    ['a swipe past the last place', 'E', -600, 'E'],
  ])(
    'after %s from %s (%d points), shows %s',
    async (...[, selectedId, translationX, expectedName]) => {
      await renderDashboard({ selectedId });

      await act(() =>
        fireGestureHandler(getByGestureTestId('place-swipe'), [
          {},
          {},
          { translationX },
          { translationX },
        ]),
      );
      await advanceTime(500);

      expect(screen.getByLabelText(`${expectedName}, change place`)).toBeOnTheScreen();
    },
  );

  it('lists the temperature and alert of each place in the switcher', async () => {
    await renderDashboard({ alerts: [buildAlert()] });

    await pressControl('C, change place');

    expect(screen.getAllByRole('radio', { name: /84°.*Severe Thunderstorm Warning/ })).toHaveLength(
      PLACES.length,
    );
  });
});

describe('sky', () => {
  it('moves without a React render', async () => {
    await renderDashboard();
    handleCommit.mockClear();

    await advanceTime(5000);

    expect(listPlayStates()).toEqual(['running', 'running']);
    expect(handleCommit).not.toHaveBeenCalled();
  });

  it('is still under reduce motion', async () => {
    await renderDashboard({ settings: { reduceMotion: true } });

    expect(listPlayStates()).toEqual(['paused', 'paused']);
  });

  it('stops behind another screen', async () => {
    await renderDashboard();

    await pressControl('Settings');

    expect(listPlayStates()).toEqual(['paused', 'paused']);
  });

  it('stops in the background', async () => {
    const { system } = await renderDashboard();

    await act(() => system.setForeground(false));

    expect(listPlayStates()).toEqual(['paused', 'paused']);
  });

  it('has no layers in high contrast', async () => {
    await renderDashboard({ settings: { highContrast: true } });

    expect(listPlayStates()).toEqual([]);
  });
});
