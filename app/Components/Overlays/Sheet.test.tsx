import { screen } from '@testing-library/react-native';

import { installBackButton } from '@Dev/testing/backButton';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderApp } from '@Dev/testing/renderApp';

const OPENER_LABEL = 'Kansas City, change place';

it('moves the focus to its title', async () => {
  const { accessibility } = await renderApp();

  await pressControl(OPENER_LABEL);
  const sheet = await screen.findByTestId('sheet');
  await advanceTime(500);

  expect(accessibility.focusedElement.props.children).toBe(sheet.props['aria-label']);
});

it('returns the focus to the control that opened it', async () => {
  const { accessibility } = await renderApp();
  await pressControl(OPENER_LABEL);

  await pressControl('Close');
  await advanceTime(500);

  expect(accessibility.focusedElement.props.accessibilityLabel).toBe(OPENER_LABEL);
});

it('hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressControl(OPENER_LABEL);

  expect(screen.queryByRole('tab', { name: 'Forecast' })).toBeNull();
});

it('closes on Android back without leaving the screen', async () => {
  const pressBackButton = installBackButton();
  await renderApp();
  await pressControl('Forecast', 'tab');
  await pressControl(OPENER_LABEL);

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Forecast' })).toBeSelected();
});
