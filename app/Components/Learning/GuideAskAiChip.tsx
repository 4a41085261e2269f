import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';

export function GuideAskAiChip({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('askAi');
  const navigation = useNavigation();
  return (
    <Chip
      icon="sparkles-outline"
      label={t('title')}
      onPress={() => navigation.navigate('AskAi', { text })}
    />
  );
}
