import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { formatStormWind } from '@Components/Products/stormFormat';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Cyclone } from '@Types/outlook';
import { formatDayAndTime } from '@Utils/timeFormat';

import { WindDot } from './WindDot';

export function TrackCard({ cyclone }: { cyclone: Cyclone }): ReactNode {
  const { t } = useTranslation('outlooks', { keyPrefix: 'cyclones' });
  const styles = useStyles();
  const now = useNow();
  const units = useUnits();
  const timeFormat = useTimeFormat();
  return (
    <Card title={t('forecast')}>
      {cyclone.track.map((point, index) => (
        <View key={index} accessible style={styles.row}>
          <WindDot windKt={point.windKt} />
          <View style={styles.details}>
            <WrapRow variant="justified">
              <AppText>{formatDayAndTime(point.time, now, timeFormat)}</AppText>
              <AppText variant="label" style={styles.wind}>
                {formatStormWind(point, units)}
              </AppText>
            </WrapRow>
            <AppText variant="caption" color="textSecondary">
              {point.stage}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1 },
  wind: { width: isLargeText ? '100%' : 'auto' },
}));
