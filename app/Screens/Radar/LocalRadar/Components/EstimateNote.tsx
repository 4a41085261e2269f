import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { formatAge, formatTime } from '@Utils/timeFormat';

interface EstimateNoteProps {
  volumeTime: string;
  timeZone: string | undefined;
}

export function EstimateNote({ volumeTime, timeZone }: EstimateNoteProps): ReactNode {
  const { t } = useTranslation('localRadar');
  const time = formatTime(volumeTime, useTimeFormat(timeZone));
  const age = formatAge(volumeTime, useNow());
  return (
    <AppText variant="caption" color="textSecondary">
      {t('cells.disclaimer', { time, age })}
    </AppText>
  );
}
