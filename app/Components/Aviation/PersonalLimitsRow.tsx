import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { useHasPersonalLimits } from '@Hooks/Aviation/usePersonalLimits';

export function PersonalLimitsRow(): ReactNode {
  const { t } = useTranslation('aviation');
  const navigation = useNavigation();
  const hasLimits = useHasPersonalLimits();
  return (
    <ListRow
      icon="speedometer"
      title={t('limits.title')}
      subtitle={t(hasLimits ? 'limits.areSet' : 'limits.areUnset')}
      onPress={() => navigation.navigate('PersonalLimits')}
    />
  );
}
