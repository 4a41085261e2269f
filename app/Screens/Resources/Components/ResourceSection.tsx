import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { ListSection } from '@Components/Lists/ListSection';

export function ResourceSection(sectionProps: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation('resources');
  const label = (
    <AppText variant="caption" color="textSecondary">
      {t('providerContent')}
    </AppText>
  );
  return <ListSection {...sectionProps} accessory={label} />;
}
