import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useOverlay } from '@Hooks/useOverlay';

import { BackdropButton } from './BackdropButton';
import { OverlayHeader } from './OverlayHeader';
import { SheetToasts } from './ToastHost';
import { useSheetScrollHandlers } from './useSheetScrollHandlers';

const ANIMATION_CONFIG = { duration: 250 };
const MAX_WIDTH = 600;

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetVisibility, PropsWithChildren {
  title: string;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      <BackdropButton onPress={close} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}

// The library's background and handle are announced as adjustable controls that do nothing.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background, { pointerEvents }]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** `children` render in a portal, outside the screen's navigation context. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_WIDTH) / 2);
  const titleRef = useOverlay(isOpen, onClose);
  const modalRef = useRef<BottomSheetModal>(null);
  // After `dismiss` on a modal that is not presented, the library ignores `present`.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // The library ignores `dismiss` until the sheet has started to move.
  function handleIndexChange(index: number): void {
    if (index >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      topInset={insets.top + SPACING.sm}
      style={{ marginHorizontal }}
      onChange={handleIndexChange}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventsHandlersHook={useSheetScrollHandlers}
      >
        <View
          testID="sheet"
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            !isOpen && styles.closing,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <OverlayHeader title={title} titleRef={titleRef} onClose={onClose} />
          {isOpen && <SheetToasts />}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  background: { borderRadius: RADIUS.sheet, backgroundColor: colors.background, ...outline },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm },
  closing: { pointerEvents: 'box-only' },
}));
