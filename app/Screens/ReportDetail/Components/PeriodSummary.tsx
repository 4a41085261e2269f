import { CautionList } from '@Components/Aviation/CautionList';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { CategoryBadge } from '@Components/Aviation/CategoryBadge';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { useLimitEvaluator } from '@Hooks/Aviation/usePersonalLimits';
import type { Airfield, TafPeriod } from '@Types/aviation';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { formatTimeRange, listConditionLines } from '@Utils/Aviation/conditionsFormat';
import { joinDetails } from '@Utils/text';

export function PeriodSummary({
  period,
  airfield,
}: {
  period: TafPeriod;
  airfield: Airfield;
}): ReactNode {
  const { t } = useTranslation(['report', 'aviation']);
  const styles = useStyles();
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const evaluateLimits = useLimitEvaluator(airfield);
  const { changeIndicator, validFrom, validTo, transitionEnd, probabilityPct } = period;
  const parseTime = (time: string | null): number => (time ? Date.parse(time) : now);
  const range = { start: parseTime(validFrom), end: parseTime(validTo) };

  const deviceTimes = validFrom && validTo && formatTimeRange(validFrom, validTo, formatDeviceTime);
  const zuluTimes = validFrom && validTo && formatTimeRange(validFrom, validTo, formatZuluTime);
  const qualifier = joinDetails([
    changeIndicator !== 'BASE' &&
      changeIndicator !== 'FM' &&
      t([`periods.${changeIndicator}`, 'periods.other']),
    probabilityPct !== null && t('periods.probability', { percent: probabilityPct }),
    transitionEnd && t('periods.transition', { time: formatDeviceTime(transitionEnd) }),
  ]);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.times}>
          <AppText variant="label">
            {deviceTimes
              ? t('aviation:deviceTime', { time: deviceTimes })
              : t('periods.timeUnknown')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {qualifier !== '' && <AppText variant="captionStrong">{qualifier} </AppText>}
            {zuluTimes}
          </AppText>
        </View>
        <CategoryBadge category={period.category} />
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
