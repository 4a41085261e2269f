import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CONTENT_COLUMN, SPACING, TRANSITION_DURATION_MS } from '@Constants/layout';
import { useOverlayStore } from '@Contexts/OverlayContext';
import { useTheme } from '@Contexts/ThemeContext';
import { clearToasts, toastStore } from '@Utils/toast';

import { ToastCard } from './ToastCard';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 92;
const MAX_VISIBLE_COUNT = 2;
const ENTERING_ANIMATION = FadeIn.duration(TRANSITION_DURATION_MS);

/** Renders the newest toasts, and none while a sheet or the drawer is open. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { isLargeText, isMotionReduced } = useTheme();
  const { toasts } = useStore(toastStore);
  const hasOverlay = useStore(useOverlayStore(), ({ overlays }) => overlays.length > 0);

  // An Undo action must not outlive its session, which ends with Delete all local data.
  useEffect(() => clearToasts, []);

  if (hasOverlay || toasts.length === 0) return null;
  return (
    <View style={[styles.stack, { bottom: bottom + BOTTOM_OFFSET }]}>
      {toasts.slice(isLargeText ? -1 : -MAX_VISIBLE_COUNT).map((toast) => (
        <Animated.View
          key={toast.id}
          entering={isMotionReduced ? undefined : ENTERING_ANIMATION}
          style={CONTENT_COLUMN}
        >
          <ToastCard toast={toast} />
        </Animated.View>
      ))}
    </View>
  );
}

/** Renders the toasts that are added after a sheet opens in its layout, where they cover nothing. */
export function SheetToasts(): ReactNode {
  const { toasts } = useStore(toastStore);
  const [earlierToasts] = useState(toasts);
  return toasts
    .filter((toast) => !earlierToasts.includes(toast))
    .map((toast) => <ToastCard key={toast.id} toast={toast} />);
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: 0, right: 0, gap: SPACING.sm, pointerEvents: 'box-none' },
});
