import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@Components/Layout/Divider';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { ApiSchemas } from '@Types/api';
import { formatWeekday } from '@Utils/timeFormat';
import { formatPercent, MISSING_VALUE } from '@Utils/unitFormat';

import { AppText } from '../AppText';

type ForecastDay = ApiSchemas['SpaceWeatherDay'];

const ROWS = ['day', 'minorBlackout', 'majorBlackout', 'radiation', 'geomagnetic'] as const;

const FORMATTERS: Record<(typeof ROWS)[number], (day: ForecastDay) => string> = {
  day: (day) => formatWeekday(day.date),
  minorBlackout: (day) => formatPercent(day.minorBlackoutPct),
  majorBlackout: (day) => formatPercent(day.majorBlackoutPct),
  radiation: (day) => formatPercent(day.radiationStormPct),
  geomagnetic: ({ geomagneticLevel }) =>
    geomagneticLevel === null ? MISSING_VALUE : `G${geomagneticLevel}`,
};

export function ScaleForecast({ days }: { days: ForecastDay[] }): ReactNode {
  const { t } = useTranslation('products');
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <Divider />
      {ROWS.map((row) => (
        <View key={row} accessible style={styles.row}>
          <AppText
            variant={row === 'day' ? 'captionStrong' : 'caption'}
            color={row === 'day' ? 'textPrimary' : 'textSecondary'}
            style={styles.label}
          >
            {t(`scales.forecast.${row}`)}
          </AppText>
          {days.map((day) => (
            <AppText key={day.date} variant="captionStrong" style={styles.value}>
              {FORMATTERS[row](day)}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  label: isLargeText ? { width: '100%' } : { flex: 3.5 },
  value: { flex: 1, textAlign: isLargeText ? 'left' : 'right' },
}));
