import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { CategoryBadge } from '@Components/Aviation/CategoryBadge';
import { CautionList } from '@Components/Aviation/CautionList';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { useLimitEvaluator } from '@Hooks/Aviation/usePersonalLimits';
import { i18n } from '@Locales/i18n';
import type { Airfield, TafPeriod } from '@Types/aviation';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { formatTimeRange, listConditionLines } from '@Utils/Aviation/conditionsFormat';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import { joinDetails } from '@Utils/text';

/** "Temporarily" or "30% chance". Returns undefined for a period that prevails from its start. */
function formatChangeType({
  changeIndicator,
  probabilityPct: percent,
}: TafPeriod): string | undefined {
  if (changeIndicator === 'BASE' || changeIndicator === 'FM') return undefined;
  const name = i18n.t([`report:periods.${changeIndicator}`, 'report:periods.other']);
  if (percent === null) return name;
  const probability = i18n.t('aviation:conditions.probability', { percent });
  return joinDetails([changeIndicator !== 'PROB' && name, probability]);
}

export function PeriodSummary({
  period,
  airfield,
}: {
  period: TafPeriod;
  airfield: Airfield;
}): ReactNode {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const evaluateLimits = useLimitEvaluator(airfield);
  const { validFrom, validTo, transitionEnd } = period;
  const parseTime = (time: string | null): number => (time ? Date.parse(time) : now);
  const range = { start: parseTime(validFrom), end: parseTime(validTo) };

  const deviceTimes = validFrom && validTo && formatTimeRange(validFrom, validTo, formatDeviceTime);
  const hasEnded = validTo !== null && range.end <= now;
  const qualifier = joinDetails([hasEnded && t('periods.ended'), formatChangeType(period)]);
  const times = joinDetails([
    validFrom && validTo && formatTimeRange(validFrom, validTo, formatZuluTime),
    transitionEnd && t('periods.transition', { time: formatDeviceTime(transitionEnd) }),
  ]);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.times}>
          <AppText variant="label">{deviceTimes ?? t('periods.timeUnknown')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {qualifier !== '' && <AppText variant="captionStrong">{`${qualifier}  `}</AppText>}
            {times}
          </AppText>
        </View>
        <CategoryBadge category={period.category} isStale={hasEnded} />
      </View>
      {listConditionLines(period, airfield).map((line) => (
        <AppText key={line} variant="caption">
          {line}
        </AppText>
      ))}
      <CautionList messages={listLimitMessages(evaluateLimits(period, range))} />
    </>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
  },
  times: { flex: isLargeText ? undefined : 1, maxWidth: '100%' },
}));
