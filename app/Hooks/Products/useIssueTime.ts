import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Product } from '@Types/product';
import { formatDayAndTime } from '@Utils/timeFormat';

/** "Issued 10:20 AM", or undefined unless `product` is issued. */
export function useIssueTime(product: Product | undefined): string | undefined {
  const { t } = useTranslation('products');
  const now = useNow();
  const timeFormat = useTimeFormat();
  if (product?.status !== 'issued') return undefined;
  return product.issuedAt === null
    ? t('issue.unknown')
    : t('issue.time', { time: formatDayAndTime(product.issuedAt, now, timeFormat) });
}
