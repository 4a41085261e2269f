import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call before rendering. Returns a function that presses Android's back button. */
export function installBackButton(): () => Promise<void> {
  let listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
  });
  return async () => {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    await act(() => listeners.some((listener) => listener(event)));
  };
}
