import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { ImageryLayer } from '@Types/imagery';
import { formatLegendStop, listScaleTicks } from '@Utils/Radar/legendFormat';

import { ColorScale } from './ColorScale';
import { Swatch } from './Swatch';

type Legend = ImageryLayer['legend'];

interface LegendProps {
  layer: ImageryLayer;
}

const hasCategories = ({ stops }: Legend): boolean => stops.some((stop) => stop.category !== null);

const listColors = (stops: Legend['stops']): string[] => stops.map(({ color }) => color);

function LayerScale({ layer }: LegendProps): ReactNode {
  const ticks = listScaleTicks(layer, useUnits());
  return <ColorScale colors={listColors(layer.legend.stops)} ticks={ticks} />;
}

function Swatches({
  stops,
  unit,
  isCompact,
}: Pick<Legend, 'stops' | 'unit'> & { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View style={[styles.swatches, !isCompact && styles.swatchGrid]}>
      {stops.map((stop) => (
        <View key={stop.color} style={[styles.item, !isCompact && styles.gridItem]}>
          <Swatch color={stop.color} />
          <AppText variant={isCompact ? 'axis' : 'caption'}>
            {formatLegendStop(stop, unit, units)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export const CompactLegend = memo(function CompactLegend({ layer }: LegendProps): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'legend' });
  const styles = useStyles();
  const { legend } = layer;
  if (hasCategories(legend)) return <Swatches isCompact {...legend} />;
  return (
    <View style={styles.scales}>
      <View style={styles.mainScale}>
        <LayerScale layer={layer} />
      </View>
      {legend.snowStops.length > 0 && (
        <View style={styles.snowScale}>
          <ColorScale
            colors={listColors(legend.snowStops)}
            ticks={[{ position: 0.5, label: t('categories.snow') }]}
            label={t('snowScale')}
          />
        </View>
      )}
    </View>
  );
});

export function DetailedLegend({ layer }: LegendProps): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'legend' });
  const { legend } = layer;
  if (hasCategories(legend)) return <Swatches {...legend} />;
  if (legend.unit === null) return <LayerScale layer={layer} />;
  if (legend.snowStops.length === 0) return <Swatches {...legend} />;
  return (
    <>
      <Heading variant="captionStrong">{t('rainTitle')}</Heading>
      <Swatches {...legend} />
      <Heading variant="captionStrong">{t('snowTitle')}</Heading>
      <Swatches stops={legend.snowStops} unit={legend.unit} />
    </>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  scales: { flexDirection: 'row', gap: SPACING.md },
  mainScale: { flex: 1 },
  snowScale: { width: 40 * textScale },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  swatchGrid: { rowGap: SPACING.sm },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  gridItem: { minWidth: 92 * textScale },
}));
