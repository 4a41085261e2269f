import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DARK_COLORS } from '@Constants/colors';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { TextSizeSettings } from '@Screens/TextSizeSettings/TextSizeSettings';
import { UnitSettings } from '@Screens/UnitSettings/UnitSettings';

import { Settings } from './Settings';

const openSettings = (services) =>
  renderScreen({ Settings, TextSizeSettings, UnitSettings }, { services });

function setSystemFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => setSystemFontScale(1));

it.each([
  [/Dark/, 'radio'],
  ['High contrast', 'switch'],
  ['Reduce motion', 'switch'],
])('persists %s', async (name, role) => {
  await openSettings();

  await pressControl(name, role);
  await restartScreen();

  expect(screen.getByRole(role, { name })).toBeChecked();
});

it('applies a theme without a restart', async () => {
  await openSettings();

  await pressControl(/Dark/, 'radio');

  expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

it('follows a change of the system reduce-motion setting', async () => {
  const { accessibility } = await openSettings();

  await act(() => accessibility.setReduceMotion(true));

  expect(screen.getByRole('switch', { name: 'Reduce motion' })).toBeChecked();
});

describe('units', () => {
  it('persists every unit', async () => {
    const unitLabels = ['°C', 'kt', 'mm', 'km', 'hPa', '24-hour'];
    await openSettings();
    await pressControl(/Units/);

    for (const label of unitLabels) await pressControl(label, 'radio');
    await restartScreen();
    await pressControl(/Units/);

    for (const name of unitLabels) expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('converts the values on Dashboard without a request', async () => {
    const { http } = await renderScreen({ Dashboard, Settings, UnitSettings }, { isTab: true });
    await pressControl('Settings');
    await pressControl(/Units/);
    const requestCount = http.requests.length;

    await pressControl('°C', 'radio');
    await advanceTime(0);

    const currentCard = screen.getByTestId('current-card', { includeHiddenElements: true });
    expect(currentCard).toHaveTextContent(/^29°/);
    expect(http.requests).toHaveLength(requestCount);
  });

  it('resets to the units of the device locale', async () => {
    await openSettings();
    await pressControl(/Units/);
    await pressControl('kt', 'radio');

    await pressControl('Match my phone’s region');

    expect(screen.getByRole('radio', { name: 'mph' })).toBeChecked();
  });
});

describe('text size', () => {
  it('persists the text scale', async () => {
    await openSettings();
    await pressControl(/Text size/);

    await pressControl('Larger text');
    await restartScreen();

    expect(screen.getByText('115%')).toHaveStyle({ fontSize: 13 * 1.15 });
  });

  it('scales the sample on the increment action', async () => {
    await openSettings();
    await pressControl(/Text size/);

    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByText('Storms this afternoon')).toHaveStyle({ fontSize: 17 * 1.15 });
  });

  it('includes the system font scale', async () => {
    setSystemFontScale(1.5);
    await openSettings();

    await pressControl(/Text size/);

    expect(screen.getByText('With your phone’s setting, text is at 150%.')).toBeOnTheScreen();
  });
});

describe('location access', () => {
  it('requests a permission that is undetermined', async () => {
    await openSettings();

    await pressControl(/Not asked yet/);

    expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  });

  it('opens the system settings for a denied permission', async () => {
    const services = createSeededServices();
    services.location.permission = 'denied';
    await openSettings(services);

    await pressControl(/Saved places still work/);

    expect(services.system.openedUrls).toEqual(['app-settings:']);
  });

  it('reports background access', async () => {
    const services = createSeededServices();
    await services.location.requestBackgroundPermission();

    await openSettings(services);

    expect(await screen.findByText(/^Allowed all the time/)).toBeOnTheScreen();
  });

  it('updates the status on return to the foreground', async () => {
    const { location, system } = await openSettings();
    await act(() => system.setForeground(false));

    location.permission = 'granted';
    await act(() => system.setForeground(true));

    expect(await screen.findByText(/^Allowed/)).toBeOnTheScreen();
  });
});
