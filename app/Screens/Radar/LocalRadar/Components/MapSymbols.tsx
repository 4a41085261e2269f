import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { RadarSite, StormCell } from '@Types/localRadar';
import { getCellAppearance } from '@Utils/LocalRadar/stormCellFormat';
import { CASING_COLOR } from '@Utils/Map/lineCasing';

import { SYMBOL_COLOR } from '../styles';

/** Larger than the crosshair, which can have the same center. */
const RING_SIZE = 56;

export function CellSymbol({ cell }: { cell: StormCell }): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  const { icon, hue } = getCellAppearance(cell);
  return (
    <View style={styles.touchArea}>
      {cell.isSignificant ? (
        <View style={[styles.cell, { backgroundColor: hues[hue].fill }]}>
          <Icon name={icon} size={13} color="onFill" />
        </View>
      ) : (
        <View style={[styles.cell, styles.weakCell]} />
      )}
    </View>
  );
}

export function RotationRing(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ringCasing}>
      <View style={styles.ring} />
    </View>
  );
}

export function SiteSymbol({
  site,
  isSelected,
}: {
  site: RadarSite;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const isDown = site.status === 'down';
  const unselectedColor = isDown ? 'orange' : 'textPrimary';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <View style={styles.touchArea}>
      <View style={[styles.site, isSelected && styles.selectedSite]}>
        <Icon name={isDown ? 'close-circle' : 'radio'} size={12} color={color} />
        <AppText variant="axis" color={color}>
          {site.id}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cell: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: CASING_COLOR },
  weakCell: { padding: 4, backgroundColor: SYMBOL_COLOR },
  ringCasing: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: CASING_COLOR },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: hues.yellow.fill,
  },
  site: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedSite: { borderColor: colors.onAccent, backgroundColor: colors.accent },
}));
