import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { formatStormWind } from '@Components/Products/stormFormat';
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
        <WrapRow key={index} accessible>
          <WindDot windKt={point.windKt} />
          <AppText style={styles.time}>{formatDayAndTime(point.time, now, timeFormat)}</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.stage}>
            {point.stage}
          </AppText>
          <AppText variant="label">{formatStormWind(point, units)}</AppText>
        </WrapRow>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  time: { width: 112 * textScale },
  stage: { flexGrow: 1, flexBasis: 70 * textScale },
}));
