import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { useNow } from '@Contexts/NowContext';
import { formatTime } from '@Utils/timeFormat';

export function HeaderActions(): ReactNode {
  const { t } = useTranslation('aviation');
  const time = formatTime(useNow(), { timeZone: 'UTC', hourCycle: 'h24' });
  return (
    <>
      <AppText variant="mono" color="textSecondary" aria-label={t('clockLabel', { time })}>
        {t('clock', { time })}
      </AppText>
    </>
  );
}
