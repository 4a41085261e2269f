import { act, screen, userEvent, within } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@Components/Controls/Button';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import { showToast } from '@Utils/toast';

import { Sheet } from './Sheet';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Options" isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

async function showUndoToast(message) {
  const onPress = jest.fn();
  await act(() => showToast(message, { label: 'Undo', onPress }));
  return onPress;
}

beforeEach(() => renderScreen({ Settings: SheetScreen }));

it('runs the action of the earlier of two toasts', async () => {
  const undoFirst = await showUndoToast('First deleted');
  await showUndoToast('Second deleted');

  await userEvent.press(screen.getByHintText('Second deleted'));
  await userEvent.press(screen.getByHintText('First deleted'));

  expect(undoFirst).toHaveBeenCalledTimes(1);
});

it('shows a queued toast after the newest one times out', async () => {
  for (const name of ['First', 'Second', 'Third']) await showUndoToast(`${name} deleted`);

  await advanceTime(9000);

  expect(screen.getByText(/deleted/)).toHaveTextContent(/First|Second/);
});

it('shows a repeated message once', async () => {
  await act(() => ['Failed', 'Failed'].forEach((message) => showToast(message)));

  expect(screen.getAllByText('Failed')).toHaveLength(1);
});

it('hides a toast while a sheet is open', async () => {
  await showUndoToast('First deleted');

  await pressControl('Open');

  expect(screen.queryByText('First deleted')).toBeNull();
});

it('suspends the timeout of an action while a sheet is open', async () => {
  await showUndoToast('First deleted');
  await pressControl('Open');
  await advanceTime(9000);

  await pressControl('Close');

  expect(screen.getByText('First deleted')).toBeOnTheScreen();
});

it('renders a new toast inside the open sheet', async () => {
  await pressControl('Open');
  const sheet = await screen.findByTestId('sheet');

  await act(() => showToast('Failed'));

  expect(within(sheet).getByText('Failed')).toBeOnTheScreen();
});
