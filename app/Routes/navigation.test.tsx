import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { DESTINATIONS } from '@Constants/destinations';
import { installBackButton } from '@Dev/testing/backButton';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderApp, restartApp } from '@Dev/testing/renderApp';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { i18n } from '@Locales/i18n';
import { NavigationSettings } from '@Screens/NavigationSettings/NavigationSettings';
import { settingsStore } from '@Stores/settingsStore';

function createServices(settings) {
  const services = createSeededServices();
  seedStore(services, settingsStore, settings);
  return services;
}

const renderWithSettings = (settings) => renderApp(createServices(settings));

const renderTabEditor = (tabOrder, navStyle = 'tabs') =>
  renderScreen({ NavigationSettings }, { services: createServices({ tabOrder, navStyle }) });

async function openNavigationSettings() {
  await pressControl('Settings');
  await pressControl(/Navigation/);
}

const listTabTitles = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

describe('tabs', () => {
  it('persists tabOrder', async () => {
    const services = await renderWithSettings({ tabOrder: ['Dashboard', 'Forecast'] });
    await openNavigationSettings();

    await pressControl('Add Places');
    await pressControl('Remove Forecast');
    await fireEvent(screen.getByLabelText('Reorder Places'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await restartApp(services);

    expect(listTabTitles()).toEqual(['Places', 'Dashboard']);
  });

  it('undoes a reset', async () => {
    const services = await renderWithSettings({ tabOrder: ['Dashboard', 'Places'] });
    await openNavigationSettings();
    await pressControl('Reset to default');

    await pressControl('Undo');
    await restartApp(services);

    expect(listTabTitles()).toEqual(['Dashboard', 'Places']);
  });

  it('resets navStyle to tabs', async () => {
    await renderTabEditor([], 'drawer');

    await pressControl('Reset to default');

    expect(screen.getByRole('radio', { name: /Tabs/ })).toBeChecked();
  });

  it('restores navStyle when a reset is undone', async () => {
    await renderTabEditor([], 'drawer');
    await pressControl('Reset to default');

    await pressControl('Undo');

    expect(screen.getByRole('radio', { name: /Drawer/ })).toBeChecked();
  });

  it('rejects fewer than two tabs', async () => {
    await renderTabEditor(['Dashboard', 'Forecast']);

    await pressControl('Remove Forecast');

    expect(screen.getByText('Keep at least 2. Add another one first.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reorder Forecast')).toBeOnTheScreen();
  });

  it('rejects a fifth tab', async () => {
    await renderTabEditor(['Dashboard', 'Forecast', 'Radar', 'Aviation']);

    await pressControl('Add Places');

    expect(screen.getByText('There’s room for 4. Remove one first.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reorder Places')).toBeNull();
  });

  it('lists a destination that is not a tab in the menu', async () => {
    await renderWithSettings({ tabOrder: ['Forecast', 'Places'] });

    await pressControl('Menu');
    await pressControl(/Dashboard/);

    expect(await screen.findByTestId('current-card')).toBeOnTheScreen();
  });
});

describe('drawer', () => {
  it('lists every destination', async () => {
    await renderWithSettings({ navStyle: 'drawer' });

    await pressControl('Menu');

    const drawer = within(screen.getByTestId('drawer'));
    for (const { name } of DESTINATIONS)
      expect(drawer.getByText(i18n.t(`navigation:${name}.title`))).toBeOnTheScreen();
  });

  it.each(['Forecast', 'Settings'])('opens %s and closes', async (title) => {
    await renderWithSettings({ navStyle: 'drawer' });
    await pressControl('Menu');

    await userEvent.press(screen.getByText(title));
    await advanceTime(500);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByTestId('drawer', { includeHiddenElements: true })).toBeNull();
  });

  it('closes on Android back without leaving the screen', async () => {
    const pressBackButton = installBackButton();
    await renderWithSettings({ navStyle: 'drawer' });
    await pressControl(/5-day outlook/);
    await pressControl('Menu');

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Forecast' })).toBeOnTheScreen();
  });

  it('preserves the stack when navStyle changes', async () => {
    await renderApp();
    await openNavigationSettings();

    await pressControl(/Drawer/, 'radio');
    expect(screen.getByRole('heading', { name: 'Navigation' })).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('replaces the tab bar after a restart', async () => {
    const services = await renderApp();
    await openNavigationSettings();

    await pressControl(/Drawer/, 'radio');
    await restartApp(services);

    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  });
});
