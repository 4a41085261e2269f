import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ColorScale } from '@Components/Radar/ColorScale';
import { Swatch } from '@Components/Radar/Swatch';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import { useUnits } from '@Hooks/useUnits';
import type { SiteLayer } from '@Types/localRadar';
import { buildLegendScale } from '@Utils/LocalRadar/legendScale';
import { formatClassName } from '@Utils/LocalRadar/valueFormat';

const MAIN_CLASSES = ['drySnow', 'rain', 'hail', 'largeHail'];

interface SiteLegendProps {
  layer: SiteLayer;
  /** Limits a list of classes to the height of a color scale. */
  isCompact?: boolean;
}

export const SiteLegend = memo(function SiteLegend({
  layer,
  isCompact,
}: SiteLegendProps): ReactNode {
  const styles = useStyles();
  const scale = buildLegendScale(layer, useUnits());
  const isNarrow = useIsCompactLayout();
  if (scale) {
    // The end labels of a narrow scale would overlap those at its quarters.
    const ticks = scale.ticks.filter(({ position }) => !isNarrow || position % 0.5 !== 0.25);
    return <ColorScale colors={scale.colors} ticks={ticks} />;
  }
  const stops = layer.stops.filter(
    ({ category }) => !isCompact || MAIN_CLASSES.includes(category ?? ''),
  );
  return (
    <View style={isCompact ? styles.row : styles.grid}>
      {stops.map(({ color, category }) => (
        <View key={color} style={[styles.item, !isCompact && styles.gridItem]}>
          <Swatch color={color} />
          <AppText variant={isCompact ? 'axis' : 'caption'} color="textSecondary">
            {formatClassName(category)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ text, textScale }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: text.axis.lineHeight + 1 + 5 * textScale,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  gridItem: { minWidth: 120 * textScale },
}));
