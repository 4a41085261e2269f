import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { IconButton } from '@Components/Controls/IconButton';
import { installBackButton } from '@Dev/testing/backButton';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '@Dev/testing/renderScreen';

import { Sheet } from './Sheet';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="menu" label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Options" isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

async function openSheet() {
  const services = await renderScreen({ About: SheetScreen });
  await pressControl('Open');
  await advanceTime(500);
  return services;
}

it('moves the focus to its title', async () => {
  const { accessibility } = await openSheet();

  expect(accessibility.focusedElement.props.children).toBe('Options');
});

it('returns the focus to the control that opened it', async () => {
  const { accessibility } = await openSheet();

  await pressControl('Close');
  await advanceTime(500);

  expect(accessibility.focusedElement.props.accessibilityLabel).toBe('Open');
});

it('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('closes on Android back without leaving the screen', async () => {
  const pressBackButton = installBackButton();
  await openSheet();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('About');
});
