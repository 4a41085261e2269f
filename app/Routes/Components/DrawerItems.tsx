import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { IconSquare } from '@Components/IconSquare';
import { Divider } from '@Components/Layout/Divider';
import type { Destination } from '@Constants/destinations';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useDestinations } from '@Hooks/Navigation/useDestinations';
import { useOpenRoute } from '@Routes/hooks/useOpenRoute';

export function DrawerItems(): ReactNode {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const { tabs, otherDestinations } = useDestinations();
  const currentRoute = useContext(NavigationContainerRefContext)?.getCurrentRoute();

  function renderItem({ name, icon, hue = 'gray' }: Destination): ReactNode {
    const isSelected = name === currentRoute?.name;
    return (
      <Touchable
        key={name}
        aria-selected={isSelected}
        onPress={() => openRoute(name)}
        style={[styles.item, isSelected && styles.selected]}
      >
        <IconSquare icon={icon} hue={hue} isFilled={isSelected} />
        <AppText variant="label">{t(`${name}.title`)}</AppText>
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
    padding: SPACING.xs / 2,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: colors.accentTint, ...outline },
}));
