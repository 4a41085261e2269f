import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { QUARTER_HOUR_MS } from '@Constants/durations';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { sumNumbers } from '@Utils/numbers';
import { formatTime } from '@Utils/timeFormat';
import { formatPrecipitation } from '@Utils/unitFormat';

const CHART_HEIGHT = 48;
/** Heavy rain for 15 minutes. */
const FULL_BAR_MM = 1.9;

/** Renders nothing unless precipitation is expected in the 15-minute series. */
export function NearTermPrecipitationCard({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation(['currentDetail', 'common']);
  const styles = useStyles();
  const units = useUnits();
  const now = useNow();
  const timeFormat = useTimeFormat(forecast.timeZone);

  const intervals = forecast.quarterHourly.filter(
    ({ time }) => Date.parse(time) + QUARTER_HOUR_MS > now,
  );
  const amountsMm = intervals.map(({ precipMm }) => precipMm ?? 0);
  const totalMm = sumNumbers(amountsMm);
  const lastInterval = intervals.at(-1);
  if (!lastInterval || totalMm === 0) return null;

  const endTime = formatTime(Date.parse(lastInterval.time) + QUARTER_HOUR_MS, timeFormat);
  const maxMm = Math.max(FULL_BAR_MM, ...amountsMm);
  const isPartial = intervals.some(({ precipMm }) => precipMm === null);
  const title = t(isPartial ? 'nearTerm.partialTotal' : 'nearTerm.total', {
    amount: formatPrecipitation(totalMm, units),
    time: endTime,
  });
  return (
    <Card title={title}>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {t('nearTerm.caption')}
      </AppText>
      <View aria-hidden>
        <View style={styles.bars}>
          {amountsMm.map((amountMm, index) => (
            <View key={index} style={[styles.bar, { height: (amountMm / maxMm) * CHART_HEIGHT }]} />
          ))}
        </View>
        <View style={styles.axis}>
          <AppText variant="axis" color="textSecondary">
            {t('common:time.now')}
          </AppText>
          <AppText variant="axis" color="textSecondary">
            {endTime}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  caption: { marginTop: 2 - SPACING.md },
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: hues.blue.fill,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
}));
