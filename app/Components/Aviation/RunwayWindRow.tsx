import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { ChevronRow } from '@Components/Controls/ChevronRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { Airfield, ReportWind } from '@Types/aviation';
import { formatReportWind } from '@Utils/Aviation/aviationFormat';
import { formatRunwayWind } from '@Utils/Aviation/conditionsFormat';
import { computeRunwayWind } from '@Utils/Aviation/runwayWind';
import { capitalizeText } from '@Utils/text';

import { AppText } from '../AppText';

interface RunwayWindRowProps {
  wind: ReportWind | null;
  airfield: Airfield;
  isWindExceeded: boolean;
  isCrosswindExceeded: boolean;
  onPress: () => void;
}

/** Both shapes are drawn for north and then rotated. */
function RunwayGlyph({
  wind,
  headingDeg,
}: {
  wind: ReportWind | null;
  headingDeg?: number;
}): ReactNode {
  const { colors } = useTheme();
  const windDirectionDeg = wind?.speedKt ? wind.directionDeg : null;
  return (
    <Svg width={40} height={40} viewBox="-20 -20 40 40">
      <Circle r={19} fill="none" stroke={colors.divider} />
      {headingDeg === undefined ? (
        <Circle r={5} fill="none" stroke={colors.textSecondary} strokeWidth={1.5} />
      ) : (
        <Rect
          x={-3.5}
          y={-14}
          width={7}
          height={28}
          rx={1}
          fill={colors.outline}
          transform={`rotate(${headingDeg})`}
        />
      )}
      {windDirectionDeg !== null && (
        <Path
          d="M-6-19 0-16 6-19 0-5Z"
          fill={colors.accentText}
          stroke={colors.background}
          strokeLinejoin="round"
          transform={`rotate(${windDirectionDeg})`}
        />
      )}
    </Svg>
  );
}

/** The wind, and its crosswind on the runway that is most into it. */
export function RunwayWindRow({
  wind,
  airfield,
  isWindExceeded,
  isCrosswindExceeded,
  onPress,
}: RunwayWindRowProps): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const runwayWind = computeRunwayWind(wind, airfield.runways);

  function formatTitle(): string {
    if (!wind || wind.speedKt === null) return capitalizeText(t('conditions.windUnknown'));
    if (wind.gustKt === null) return formatReportWind(wind);
    const steady = formatReportWind({ ...wind, gustKt: null });
    return t('runway.windWithGusts', { steady, gust: Math.round(wind.gustKt) });
  }

  function formatDetail(): string {
    if (runwayWind) return formatRunwayWind(runwayWind);
    if (wind?.speedKt === 0) return t('runway.noCrosswind');
    if (!wind?.speedKt) return t('runway.crosswindUnknown');
    return t(airfield.isLoading ? 'runway.loading' : 'runway.unavailable');
  }

  const title = formatTitle();
  const detail = capitalizeText(formatDetail());
  return (
    <ChevronRow
      aria-label={t('runway.label', { title, detail })}
      onPress={onPress}
      style={styles.row}
    >
      {!isNarrowLayout && (
        <RunwayGlyph wind={wind} headingDeg={runwayWind?.runway?.trueHeadingDeg} />
      )}
      <View style={styles.text}>
        <AppText variant="label" color={isWindExceeded ? 'orange' : 'textPrimary'}>
          {title}
        </AppText>
        <AppText variant="caption" color={isCrosswindExceeded ? 'orange' : 'textSecondary'}>
          {detail}
        </AppText>
      </View>
    </ChevronRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
