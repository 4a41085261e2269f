import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { ImageryLayer } from '@Types/imagery';

import { formatLegendStop } from '../formatLegendStop';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

interface LegendProps {
  layer: ImageryLayer;
}

const hasCategories = ({ legend }: ImageryLayer): boolean =>
  legend.stops.some(({ category }) => category !== null);

function ColorScale({ layer }: LegendProps): ReactNode {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const [firstColor, secondColor, ...otherColors] = layer.legend.stops.map(({ color }) => color);
  if (!firstColor || !secondColor) return null;
  const low = t(`products.${layer.product}.low`);
  const high = t(`products.${layer.product}.high`);
  return (
    <View accessible role="img" aria-label={t('legend.scale', { low, high })} style={styles.scale}>
      <AppText variant="axis" color="textSecondary">
        {low}
      </AppText>
      <LinearGradient
        colors={[firstColor, secondColor, ...otherColors]}
        start={LEFT}
        end={RIGHT}
        style={styles.gradient}
      />
      <AppText variant="axis" color="textSecondary">
        {high}
      </AppText>
    </View>
  );
}

function Swatches({ layer, isCompact }: LegendProps & { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View style={[styles.swatches, !isCompact && styles.swatchGrid]}>
      {layer.legend.stops.map((stop) => (
        <View key={stop.color} style={[styles.item, !isCompact && styles.gridItem]}>
          <View style={[styles.swatch, { backgroundColor: stop.color }]} />
          <AppText variant={isCompact ? 'axis' : 'caption'}>
            {formatLegendStop(stop, layer.legend.unit, units)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export const CompactLegend = memo(function CompactLegend({ layer }: LegendProps): ReactNode {
  return hasCategories(layer) ? <Swatches isCompact layer={layer} /> : <ColorScale layer={layer} />;
});

export function DetailedLegend({ layer }: LegendProps): ReactNode {
  if (hasCategories(layer)) return <Swatches layer={layer} />;
  return (
    <>
      <ColorScale layer={layer} />
      {layer.legend.unit !== null && <Swatches layer={layer} />}
    </>
  );
}

const useStyles = createStyles(({ colors, textScale }) => ({
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  gradient: { flex: 1, minWidth: 48, height: 6 * textScale, borderRadius: RADIUS.pill },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  swatchGrid: { rowGap: SPACING.sm },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  gridItem: { minWidth: 92 * textScale },
  swatch: {
    width: 12 * textScale,
    height: 12 * textScale,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
