import { BottomSheetModal, BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

function ModalHost({ modalRef, onCommit }) {
  useLayoutEffect(() => onCommit?.(), [onCommit]);
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <BottomSheetModal ref={modalRef}>
          <Text>Content</Text>
        </BottomSheetModal>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

it('removes a sheet that finishes closing between a render and its effects', async () => {
  const modalRef = createRef();
  await render(<ModalHost modalRef={modalRef} />);
  await act(() => modalRef.current.present());
  await screen.findByText('Content');

  function finishClosing() {
    modalRef.current.dismiss();
    // The second call unmounts at once, as the end of the animation does.
    modalRef.current.dismiss();
  }
  await screen.rerender(<ModalHost modalRef={modalRef} onCommit={finishClosing} />);

  expect(screen.queryByText('Content')).toBeNull();
});
