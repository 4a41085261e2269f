import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { SystemBarStyle } from '@Components/Layout/SystemBarStyle';
import type { Destination } from '@Constants/destinations';
import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useDestinations } from '@Hooks/Navigation/useDestinations';

import { MenuSheet } from './MenuSheet';
import { TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

const BAR_HEIGHT = 60;
const MENU_BUTTON_SIZE = 52;
const MENU_BUTTON_OVERHANG = 16;
/** Scrolling content fades out over this distance, before it reaches the center button. */
const SCRIM_FADE_HEIGHT = 6;
/** iOS has no trait for `tablist`, and Android rejects `tabbar`. */
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { tabs, otherDestinations } = useDestinations();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedName = state.routes[state.index]?.name;
  // The sky and the map continue behind the bar, and their controls end above the button.
  const hasScrim = selectedName !== 'Dashboard' && selectedName !== 'Radar';
  const leftTabCount = Math.ceil(tabs.length / 2);

  function openDestination({ name }: Destination): void {
    setIsMenuOpen(false);
    navigation.dispatch(CommonActions.navigate(name));
  }

  function renderTab(destination: Destination): ReactNode {
    return (
      <TabButton
        key={destination.name}
        destination={destination}
        isSelected={destination.name === selectedName}
        onPress={() => openDestination(destination)}
      />
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: insets.bottom }]}
    >
      <SystemBarStyle navigationBar="light" />
      {hasScrim && (
        <View style={styles.scrim}>
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.scrimFade}
          />
          <View style={styles.scrimFill} />
        </View>
      )}
      <TabBarBackground height={BAR_HEIGHT + insets.bottom} />
      <View {...TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
        <View style={styles.side}>{tabs.slice(0, leftTabCount).map(renderTab)}</View>
        <View style={styles.side}>{tabs.slice(leftTabCount).map(renderTab)}</View>
      </View>
      <IconButton
        variant="accent"
        icon="grid"
        label={t('actions.menu')}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      <MenuSheet
        destinations={otherDestinations}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onSelect={openDestination}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: SCRIM_FADE_HEIGHT + MENU_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  tabs: {
    ...CONTENT_COLUMN,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: MENU_BUTTON_SIZE + SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  scrimFade: { height: SCRIM_FADE_HEIGHT },
  scrimFill: { flex: 1, backgroundColor: colors.background },
  side: { flex: 1, flexDirection: 'row' },
  menuButton: {
    position: 'absolute',
    top: SCRIM_FADE_HEIGHT,
    alignSelf: 'center',
    width: MENU_BUTTON_SIZE,
    height: MENU_BUTTON_SIZE,
  },
}));
