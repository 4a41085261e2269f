import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useValueTileQuery } from '@Api/LocalRadar/localRadarQueries';
import { AppText } from '@Components/AppText';
import { FLOATING_SHADOW } from '@Components/Radar/styles';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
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

import { SYMBOL_CASING_COLOR, SYMBOL_COLOR } from '../styles';

const SIZE = 48;
/** A circle with four ticks, which leave the center uncovered. */
const RETICLE_PATH = 'M3 24a21 21 0 1 0 42 0a21 21 0 1 0-42 0h9M45 24h-9M24 3v9M24 45v-9';

interface ReadoutProps {
  layer: SiteLayer;
  frameId: string;
  center: Coordinates;
}

function Readout({ layer, frameId, center }: ReadoutProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'readout' });
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompactLayout();
  const units = useUnits();
  const query = useValueTileQuery({ layerId: layer.id, frameId, ...findValueTileIndex(center) });
  const tile = query.data;
  const value = tile
    ? formatReading(sampleValueTile(tile, center), layer.product, units)
    : t(query.isOffline ? 'failed' : 'loading');
  const rangeM = computeDistanceM(tile?.antenna ?? layer.site, center);
  const elevationDeg = tile?.elevationDeg ?? layer.product.tiltsDeg[layer.tiltIndex];
  const beam =
    elevationDeg !== undefined &&
    rangeM <= layer.product.rangeKm * 1000 &&
    t(isLargeText ? 'shortBeam' : 'beam', {
      height: formatHeight(computeBeamHeightM(rangeM, elevationDeg), units),
    });

  return (
    <View
      accessible
      role="status"
      aria-label={t('label', { text: joinDetails([value, beam]) })}
      style={[styles.readout, isCompact ? styles.below : styles.above]}
    >
      <AppText variant={isLargeText ? 'axis' : 'label'}>{value}</AppText>
      {beam && (
        <AppText variant="axis" color="textSecondary">
          {beam}
        </AppText>
      )}
    </View>
  );
}

/** The map reports its center only after a movement, so there is no readout during one. */
export function Crosshair({
  isMoving,
  ...readoutProps
}: ReadoutProps & { isMoving: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.crosshair}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Path
          d={RETICLE_PATH}
          fill="none"
          stroke={SYMBOL_CASING_COLOR}
          strokeWidth={4}
          strokeOpacity={0.7}
        />
        <Path d={RETICLE_PATH} fill="none" stroke={SYMBOL_COLOR} strokeWidth={2} />
      </Svg>
      {!isMoving && <Readout {...readoutProps} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  crosshair: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: SPACING.md },
  above: { bottom: SIZE + SPACING.xs },
  // In the compact layout, the notices reach down to the crosshair.
  below: { top: SIZE + SPACING.xs },
  readout: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
    ...FLOATING_SHADOW,
    ...outline,
  },
}));
