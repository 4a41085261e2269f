import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import type { Product } from '@Types/product';

import { Badge } from '../Badge';
import { isOverdue } from './isOverdue';

export function OverdueBadge({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  if (!isOverdue(product, now)) return null;
  return <Badge variant="tinted" hue="orange" icon="time-outline" label={t('issue.overdue')} />;
}
