import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@Components/Badge';
import { ListSection } from '@Components/Lists/ListSection';

export function ResourceSection(sectionProps: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation('resources');
  const badge = <Badge variant="outlined" hue="gray" label={t('providerContent')} />;
  return <ListSection {...sectionProps} accessory={badge} />;
}
