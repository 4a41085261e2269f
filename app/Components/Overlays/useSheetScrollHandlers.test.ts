import { renderHook } from '@testing-library/react-native';

import { useSheetScrollHandlers } from './useSheetScrollHandlers';

const mockHandler = jest.fn();

jest.mock('@gorhom/bottom-sheet', () => ({
  useScrollEventsHandlersDefault: () => ({
    handleOnScroll: mockHandler,
    handleOnMomentumEnd: mockHandler,
  }),
}));

it('skips the events that a handler emits synchronously', async () => {
  const unused = {} as never;
  const { result } = await renderHook(() => useSheetScrollHandlers(unused, unused));
  function emitEvents() {
    result.current.handleOnScroll?.(unused, unused);
    result.current.handleOnMomentumEnd?.(unused, unused);
  }
  mockHandler.mockImplementation(emitEvents);

  emitEvents();

  expect(mockHandler).toHaveBeenCalledTimes(2);
});
