import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackdropButton } from '@Components/Overlays/BackdropButton';
import { OverlayHeader } from '@Components/Overlays/OverlayHeader';
import { RADIUS, SPACING } from '@Constants/layout';
import { useDrawer } from '@Contexts/DrawerContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useOverlay } from '@Hooks/useOverlay';
import { useDrawerTransition } from '@Routes/hooks/useDrawerTransition';

import { DrawerItems } from './DrawerItems';

const BASE_WIDTH = 312;

export function Drawer(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark, textScale } = useTheme();
  const insets = useSafeAreaInsets();
  const width = Math.min(BASE_WIDTH * textScale, useWindowDimensions().width - SPACING.xxl);
  const { isOpen, closeDrawer } = useDrawer();
  const titleRef = useOverlay(isOpen, closeDrawer);
  const { isMounted, openFraction, dragGesture } = useDrawerTransition(width);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (openFraction.get() - 1) * width }],
  }));
  if (!isMounted) return null;

  return (
    <GestureDetector gesture={dragGesture}>
      <View aria-hidden={!isOpen} collapsable={false} style={StyleSheet.absoluteFill}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
          <BackdropButton onPress={closeDrawer} style={styles.backdrop} />
        </Animated.View>
        <Animated.View
          testID="drawer"
          role="dialog"
          aria-modal
          aria-label={t('actions.menu')}
          onAccessibilityEscape={closeDrawer}
          style={[styles.panel, { width, paddingTop: insets.top }, panelStyle]}
        >
          <View style={styles.header}>
            <OverlayHeader title={t('appName')} titleRef={titleRef} onClose={closeDrawer} />
          </View>
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
            <DrawerItems />
          </ScrollView>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  panel: {
    flex: 1,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    overflow: 'hidden',
    ...outline,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
