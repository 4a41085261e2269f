import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { ApiSchemas } from '@Types/api';
import { formatDayAndTime } from '@Utils/timeFormat';

export function ValidityNote({ startsAt, endsAt }: ApiSchemas['ProductValidity']): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  const timeFormat = useTimeFormat();
  const hasEnded = Date.parse(endsAt) <= now;
  return (
    <AppText variant="captionStrong" color={hasEnded ? 'orange' : 'textSecondary'}>
      {t(hasEnded ? 'text.periodEnded' : 'text.period', {
        start: formatDayAndTime(startsAt, now, timeFormat),
        end: formatDayAndTime(endsAt, now, timeFormat),
      })}
    </AppText>
  );
}
