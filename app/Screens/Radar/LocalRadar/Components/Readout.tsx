import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useValueTileQuery } from '@Api/LocalRadar/localRadarQueries';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { FLOATING_SHADOW } from '@Components/Radar/styles';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsShortWindow } from '@Hooks/Radar/useIsShortWindow';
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

import { useIsReadoutInBanner } from '../hooks/useIsReadoutInBanner';

interface ReadoutProps {
  layer: SiteLayer;
  frameId: string;
  center: Coordinates;
  status: ImageryStatus;
}

/** The value at the crosshair. It is in a corner, because the place's warning is at the center. */
export function Readout({ layer, frameId, center, status }: ReadoutProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'readout' });
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isInBanner = useIsReadoutInBanner();
  const isSingleLine = useIsShortWindow();
  const isCompact = isSingleLine || isLargeText;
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
    t(isCompact ? 'shortBeam' : 'beam', {
      height: formatHeight(computeBeamHeightM(rangeM, elevationDeg), units),
    });

  const text = joinDetails([value, beam]);

  return (
    <View
      accessible
      role="status"
      aria-label={t('label', { text })}
      style={[
        styles.readout,
        isInBanner ? styles.inBanner : styles.aboveBanner,
        isSingleLine && styles.singleLine,
      ]}
    >
      {!isCompact && <Icon name="locate" size={18} color="textSecondary" />}
      <View style={styles.text}>
        <AppText variant={isCompact ? 'axis' : 'label'} numberOfLines={1}>
          {isSingleLine && !isLargeText ? text : value}
        </AppText>
        {beam && !isSingleLine && (
          <AppText variant="axis" color="textSecondary">
            {beam}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...FLOATING_SHADOW,
    ...outline,
  },
  // Out of the flow, so that hiding it during a pan does not change the map's insets.
  aboveBanner: { position: 'absolute', right: 0, bottom: '100%', marginBottom: SPACING.xs },
  inBanner: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  singleLine: { paddingVertical: 1 },
  text: { flexShrink: 1 },
}));
