import { CautionList } from '@Components/Aviation/CautionList';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { CategoryBadge } from '@Components/Aviation/CategoryBadge';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useLocalTimeFormatter } from '@Hooks/Aviation/useLocalTimeFormatter';
import { useLimitEvaluator } from '@Hooks/Aviation/usePersonalLimits';
import type { Airfield, TafPeriod } from '@Types/aviation';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { listConditionLines, type TimeFormatter } from '@Utils/Aviation/conditionsFormat';
import { joinDetails } from '@Utils/text';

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
  const formatLocalTime = useLocalTimeFormatter();
  const evaluateLimits = useLimitEvaluator(airfield);
  const { changeIndicator, validFrom, validTo, transitionEnd, probabilityPct } = period;
  const parseTime = (time: string | null): number => (time ? Date.parse(time) : now);
  const range = { start: parseTime(validFrom), end: parseTime(validTo) };

  function formatRange(formatTime: TimeFormatter): string | undefined {
    if (!validFrom || !validTo) return undefined;
    return t('periods.range', { start: formatTime(validFrom), end: formatTime(validTo) });
  }

  const qualifier = joinDetails([
    changeIndicator !== 'BASE' &&
      changeIndicator !== 'FM' &&
      t([`periods.${changeIndicator}`, 'periods.other']),
    probabilityPct !== null && t('periods.probability', { percent: probabilityPct }),
    transitionEnd && t('periods.transition', { time: formatLocalTime(transitionEnd) }),
  ]);

  return (
    <>
      <View style={styles.header}>
        <WrapRow style={styles.times}>
          <AppText variant="label">
            {formatRange(formatLocalTime) ?? t('periods.timeUnknown')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRange(formatZuluTime)}
          </AppText>
        </WrapRow>
        <CategoryBadge category={period.category} />
      </View>
      {qualifier !== '' && (
        <AppText variant="captionStrong" color="textSecondary">
          {qualifier}
        </AppText>
      )}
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
  times: { flexGrow: 1, alignSelf: 'stretch', alignContent: 'center', rowGap: 0 },
}));
