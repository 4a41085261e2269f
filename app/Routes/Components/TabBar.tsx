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
const MENU_BUTTON_SIZE = 56;
const MENU_BUTTON_OVERHANG = 22;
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
        isSelected={destination.name === state.routes[state.index]?.name}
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
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.3]}
        style={styles.scrim}
      />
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
    paddingTop: MENU_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  tabs: {
    ...CONTENT_COLUMN,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: MENU_BUTTON_SIZE + SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  side: { flex: 1, flexDirection: 'row' },
  menuButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: MENU_BUTTON_SIZE,
    height: MENU_BUTTON_SIZE,
    boxShadow: `0 0 18px ${colors.accent}99`,
  },
}));
