import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

export function LastLocationBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge variant="tinted" hue="orange" icon="navigate" label={t('states.lastLocation')} />;
}
