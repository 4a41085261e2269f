import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Divider } from '@Components/Divider';
import { IconSquare } from '@Components/IconSquare';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { type Destination, useDestinations } from '@Hooks/useDestinations';

import { useOpenRoute } from '../useOpenRoute';

export function DrawerItems(): ReactNode {
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const { tabs, otherDestinations } = useDestinations();
  const currentRoute = useContext(NavigationContainerRefContext)?.getCurrentRoute();

  function renderItem({ name, icon, hue = 'gray', getTitle }: Destination): ReactNode {
    const isSelected = name === currentRoute?.name;
    return (
      <Touchable
        key={name}
        aria-selected={isSelected}
        onPress={() => openRoute(name)}
        style={[styles.item, isSelected && styles.selected]}
      >
        <IconSquare icon={icon} hue={hue} isFilled={isSelected} />
        <AppText variant="label">{getTitle()}</AppText>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.group}>{tabs.map(renderItem)}</View>
      <Divider />
      <View style={styles.group}>{otherDestinations.map(renderItem)}</View>
    </>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  group: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: colors.accentTint, ...outline },
}));
