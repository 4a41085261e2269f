import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import type { GuideLookup } from '@Types/guide';

export function GuideLookupChip({ text, sectionId }: GuideLookup): ReactNode {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  return (
    <Chip
      icon="book-outline"
      label={t('lookUp')}
      onPress={() => navigation.navigate('Guide', { lookup: { text, sectionId } })}
    />
  );
}
