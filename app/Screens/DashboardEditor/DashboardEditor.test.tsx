import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as dailyOutlook from '@Components/Forecast/DailyOutlook';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, readStore, seedStore } from '@Dev/testing/seededServices';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import {
  createLayout,
  dashboardStore,
  DEFAULT_CARD_TYPES,
  listVisibleCardTypes,
} from '@Stores/dashboardStore';

import { DashboardEditor } from './DashboardEditor';

function renderWithLayout(screens, visibleTypes) {
  const services = createSeededServices();
  seedStore(services, dashboardStore, createLayout(visibleTypes));
  return renderScreen(screens, { services });
}

const openEditor = (visibleTypes) => renderWithLayout({ DashboardEditor }, visibleTypes);

async function openEditorFromDashboard(visibleTypes) {
  await renderWithLayout({ Dashboard, DashboardEditor }, visibleTypes);
  await pressControl('Edit Dashboard');
}

function moveCard(title, actionName) {
  return fireEvent(screen.getByLabelText(`Reorder ${title}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

const readVisibleTypes = (services) =>
  listVisibleCardTypes(readStore(services, dashboardStore).cards);

it('persists a hidden card', async () => {
  await openEditorFromDashboard(['current', 'daily']);

  await pressControl('Hide Daily outlook');
  await restartScreen();

  expect(screen.getByTestId('current-card')).toBeOnTheScreen();
  expect(screen.queryByText('5-day outlook')).toBeNull();
});

it('appends an added card', async () => {
  const services = await openEditor(['daily']);

  await pressControl('Add Current conditions');

  expect(readVisibleTypes(services)).toEqual(['daily', 'current']);
});

it.each([
  ['moveUp', ['hourly', 'current', 'daily']],
  ['moveDown', ['current', 'daily', 'hourly']],
])('saves the order after the accessibility action %s', async (actionName, expectedTypes) => {
  const services = await openEditor(['current', 'hourly', 'daily']);

  await moveCard('Hourly chart', actionName);

  expect(readVisibleTypes(services)).toEqual(expectedTypes);
});

it.each([
  ['Hide Daily outlook', 'Daily outlook hidden'],
  ['Add Hourly chart', 'Hourly chart added at the end'],
])('announces the result of %s', async (label, expectedMessage) => {
  await openEditor(['daily']);

  await pressControl(label);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});

it('announces the new position of a moved card', async () => {
  await openEditor(['current', 'hourly']);

  await moveCard('Hourly chart', 'moveUp');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Hourly chart, 1 of 2',
  );
});

it('does not re-render the content of other cards on a move', async () => {
  const renderOutlook = jest.spyOn(dailyOutlook, 'DailyOutlook');
  await openEditorFromDashboard(['current', 'hourly', 'daily']);
  expect(renderOutlook).toHaveBeenCalled();
  renderOutlook.mockClear();

  await moveCard('Hourly chart', 'moveDown');

  expect(renderOutlook).not.toHaveBeenCalled();
});

it('resets the layout', async () => {
  const services = await openEditor(['daily']);

  await pressControl('Reset to default');

  expect(readVisibleTypes(services)).toEqual(DEFAULT_CARD_TYPES);
});

it('undoes a reset', async () => {
  const services = await openEditor(['daily']);
  await pressControl('Reset to default');

  await pressControl('Undo');

  expect(readVisibleTypes(services)).toEqual(['daily']);
});

it('moves the screen reader focus to the Undo toast', async () => {
  const { accessibility } = await openEditor(['daily']);

  await pressControl('Reset to default');
  await advanceTime(1000);

  expect(accessibility.focusedElement.props.accessibilityHint).toBe('The next button is Undo.');
});

it('opens from the empty state of Dashboard', async () => {
  await openEditorFromDashboard(['daily']);
  await pressControl('Hide Daily outlook');
  await pressControl('Done');

  await pressControl('Add cards');

  expect(screen.getByText('Nothing yet. Add a card from below.')).toBeOnTheScreen();
});

it('shows the station selector only while the aviation card is visible', async () => {
  await openEditor(['aviation']);
  expect(screen.getByText('Nearest station')).toBeOnTheScreen();

  await pressControl('Hide Aviation station');

  expect(screen.queryByText('Nearest station')).toBeNull();
});
