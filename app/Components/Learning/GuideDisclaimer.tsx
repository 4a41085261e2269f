import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';

export function GuideDisclaimer(): ReactNode {
  const { t } = useTranslation('guide');
  return (
    <AppText variant="caption" color="textSecondary">
      {t('disclaimer')}
    </AppText>
  );
}
