import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { OverlayProvider } from '@Contexts/OverlayContext';

function Controls({ onPress, actionKey = 'next', isFocused = true }) {
  return (
    <OverlayProvider>
      <NavigationContext value={{ isFocused: () => isFocused } as never}>
        <Touchable aria-label="First" actionKey={actionKey} onPress={onPress} />
        <Touchable aria-label="Second" onPress={onPress} />
      </NavigationContext>
    </OverlayProvider>
  );
}

function tapControl({ label = 'First', timeStamp = 1150, pageX = 20, pageY = 20 }) {
  return fireEvent(screen.getByLabelText(label), 'press', {
    timeStamp,
    nativeEvent: { pageX, pageY },
  });
}

async function countPresses(secondTap, changedProps = {}) {
  const onPress = jest.fn();
  await render(<Controls onPress={onPress} />);
  await tapControl({ timeStamp: 1000 });
  await screen.rerender(<Controls onPress={onPress} {...changedProps} />);
  await tapControl(secondTap);
  return onPress.mock.calls.length;
}

it.each([
  ['another control at the same position', { label: 'Second' }, {}],
  ['a control whose `actionKey` has changed', {}, { actionKey: 'done' }],
  ['a control whose screen has lost the focus', {}, { isFocused: false }],
])('ignores a second tap on %s', async (_, secondTap, changedProps) => {
  expect(await countPresses(secondTap, changedProps)).toBe(1);
});

it.each([
  ['on the same control', {}],
  ['at another position', { label: 'Second', pageY: 64 }],
  ['after the interval', { label: 'Second', timeStamp: 1400 }],
  ['without a position', { label: 'Second', pageX: 0, pageY: 0 }],
])('accepts a second tap %s', async (_, secondTap) => {
  expect(await countPresses(secondTap)).toBe(2);
});
