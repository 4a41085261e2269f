import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { Metric, MetricRow } from '@Components/Metric';
import { RADIUS, SPACING } from '@Constants/layout';
import { METERS_PER_MILE } from '@Constants/units';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { OutlookHazard, PlaceRisk } from '@Types/outlook';
import {
  formatChance,
  formatIntensity,
  formatRiskDay,
  formatRiskHeadline,
  LEVEL_HUES,
} from '@Utils/Outlooks/riskFormat';
import { hasReliableLevel } from '@Utils/Outlooks/riskQualification';
import { capitalizeText, joinDetails } from '@Utils/text';
import { formatDayAndTime, type TimeFormat } from '@Utils/timeFormat';
import { formatDistance } from '@Utils/unitFormat';

/** Both centers state the probability of an event within this distance of a point. */
const PROBABILITY_RADIUS_M = 25 * METERS_PER_MILE;
const MIN_FLOOD_PCT_BY_LEVEL = [5, 15, 40, 70];

interface RiskCardProps {
  hazard: OutlookHazard;
  risk: PlaceRisk;
  timeFormat: TimeFormat;
}

export function RiskCard({ hazard, risk, timeFormat }: RiskCardProps): ReactNode {
  const { t } = useTranslation('outlooks');
  const styles = useStyles();
  const { hues } = useTheme();
  const now = useNow();
  const units = useUnits();
  const { status, level, chances, day } = risk;
  const intensityText = chances.flatMap((chance) => formatIntensity(chance, units) ?? []).join(' ');
  const detailValues = {
    radius: formatDistance(PROBABILITY_RADIUS_M, units),
    percent: MIN_FLOOD_PCT_BY_LEVEL.slice(0, level).at(-1),
  };
  const periodText = t('period', {
    day: formatRiskDay(day.date, now, timeFormat.timeZone).long,
    end: formatDayAndTime(day.validTo, now, timeFormat),
  });
  const issueText =
    day.issuedAt && t('issued', { time: formatDayAndTime(day.issuedAt, now, timeFormat) });

  return (
    <Card aria-live="polite" style={styles.card}>
      <View>
        <Heading variant="title" color={hasReliableLevel(risk) ? 'textPrimary' : 'orange'}>
          {formatRiskHeadline(hazard, risk)}
        </Heading>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([capitalizeText(periodText), issueText])}
        </AppText>
      </View>
      {hasReliableLevel(risk) && (
        <View style={styles.scale}>
          {LEVEL_HUES[hazard].map((hue, index) => (
            <View
              key={hue}
              style={[styles.step, index < level && { backgroundColor: hues[hue].fill }]}
            />
          ))}
        </View>
      )}
      {chances.length > 0 && (
        <MetricRow>
          {chances.map((chance) => (
            <Metric
              key={chance.kind}
              label={t(`chances.${chance.kind}`)}
              value={formatChance(chance)}
            />
          ))}
        </MetricRow>
      )}
      <AppText variant={chances.length > 0 ? 'caption' : 'body'} color="textSecondary">
        {status === 'risk' ? t(`${hazard}.riskDetail`, detailValues) : t(`detail.${status}`)}
      </AppText>
      {intensityText !== '' && (
        <AppText variant="label" color="red">
          {intensityText}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  card: { gap: SPACING.sm },
  scale: { flexDirection: 'row', gap: SPACING.xs + 2 },
  step: {
    flex: 1,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
    ...outline,
  },
}));
