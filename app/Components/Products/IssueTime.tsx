import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Product } from '@Types/product';
import { formatAge, formatDayAndTime } from '@Utils/timeFormat';

import { AppText, type ContentColor } from '../AppText';

interface IssueTimeProps {
  product: Product;
  format?: 'timeAndAge' | 'age';
  color?: ContentColor;
}

export function IssueTime({
  product: { status, issuedAt },
  format = 'timeAndAge',
  color,
}: IssueTimeProps): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  const timeFormat = useTimeFormat();
  if (status !== 'issued') return null;
  return (
    <AppText variant="captionStrong" color={color}>
      {issuedAt === null
        ? t('issue.unknown')
        : t(`issue.${format}`, {
            time: formatDayAndTime(issuedAt, now, timeFormat),
            age: formatAge(issuedAt, now),
          })}
    </AppText>
  );
}
