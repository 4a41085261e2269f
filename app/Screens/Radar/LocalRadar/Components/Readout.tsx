import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useValueTileQuery } from '@Api/LocalRadar/localRadarQueries';
import { AppText } from '@Components/AppText';
import { FLOATING_SHADOW } from '@Components/Radar/styles';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ImageryStatus } from '@Hooks/Radar/useLayerFrames';
import { useUnits } from '@Hooks/useUnits';
import type { SiteLayer } from '@Types/localRadar';
import type { Coordinates } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { formatHeight, formatReading } from '@Utils/LocalRadar/valueFormat';
import {
  computeBeamHeightM,
  findValueTileIndex,
  sampleValueTile,
} from '@Utils/LocalRadar/valueTile';
import { joinDetails } from '@Utils/text';

import { useReadoutPlacement } from '../hooks/useReadoutPlacement';
import { CROSSHAIR_SIZE } from '../styles';

interface ReadoutProps {
  layer: SiteLayer;
  frameId: string;
  center: Coordinates;
  status: ImageryStatus;
}

export function Readout({ layer, frameId, center, status }: ReadoutProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'readout' });
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const placement = useReadoutPlacement();
  const units = useUnits();
  const query = useValueTileQuery({ layerId: layer.id, frameId, ...findValueTileIndex(center) });
  const tile = query.data;

  function formatCenterValue(): string {
    if (!tile) return t(query.isOffline ? 'failed' : 'loading');
    const reading = sampleValueTile(tile, center);
    // With any other `status`, the newest frame can predate an echo.
    const isCurrent = status === 'ready' || status === 'loading';
    if (reading.kind === 'noEcho' && !isCurrent) return t('notCurrent');
    return formatReading(reading, layer.product, units);
  }

  const value = formatCenterValue();
  const rangeM = computeDistanceM(tile?.antenna ?? layer.site, center);
  const elevationDeg = tile?.elevationDeg ?? layer.product.tiltsDeg[layer.tiltIndex];
  const beam =
    elevationDeg !== undefined &&
    rangeM <= layer.product.rangeKm * 1000 &&
    t(placement === 'above' ? 'beam' : 'shortBeam', {
      height: formatHeight(computeBeamHeightM(rangeM, elevationDeg), units),
    });

  const text = joinDetails([value, beam]);
  const isSingleLine = placement === 'banner' || (placement === 'below' && !isLargeText);

  return (
    <View
      accessible
      role="status"
      aria-label={t('label', { text })}
      style={[styles.readout, styles[placement]]}
    >
      <AppText variant={placement === 'above' ? 'label' : 'axis'} numberOfLines={1}>
        {isSingleLine && !isLargeText ? text : value}
      </AppText>
      {beam && !isSingleLine && (
        <AppText variant="axis" color="textSecondary">
          {beam}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  readout: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
    ...FLOATING_SHADOW,
    ...outline,
  },
  above: { position: 'absolute', bottom: CROSSHAIR_SIZE + SPACING.xs },
  below: { position: 'absolute', top: CROSSHAIR_SIZE + 2 },
  banner: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
}));
