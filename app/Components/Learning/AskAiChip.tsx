import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';

/** Opens Ask AI with `text` in its field, and sends nothing. */
export function AskAiChip({ text }: { text: string }): ReactNode {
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
