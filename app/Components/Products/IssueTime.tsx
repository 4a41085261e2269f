import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Product } from '@Types/product';
import { formatAge, formatDayAndTime } from '@Utils/timeFormat';

import { AppText, type ContentColor } from '../AppText';
import { Badge } from '../Badge';

export function isOverdue({ overdueAt }: Product, now: number): boolean {
  return overdueAt !== null && now > Date.parse(overdueAt);
}

interface IssueTimeProps {
  product: Product;
  color?: ContentColor;
  hasBadge?: boolean;
}

/** The issue time, and a badge when a newer issuance is due. The parent lays them out. */
export function IssueTime({ product, color, hasBadge = true }: IssueTimeProps): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { issuedAt } = product;
  if (product.status !== 'issued') return null;
  return (
    <>
      <AppText variant="captionStrong" color={color}>
        {issuedAt === null
          ? t('issue.unknown')
          : t('issue.time', {
              time: formatDayAndTime(issuedAt, now, timeFormat),
              age: formatAge(issuedAt, now),
            })}
      </AppText>
      {hasBadge && isOverdue(product, now) && (
        <Badge variant="tinted" hue="orange" icon="time-outline" label={t('issue.overdue')} />
      )}
    </>
  );
}
