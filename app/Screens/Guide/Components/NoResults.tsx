import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { EmptyState } from '@Components/States/EmptyState';

interface NoResultsProps {
  message: string;
  /** The query, or the text of the lookup. */
  text: string;
}

export function NoResults({ message, text }: NoResultsProps): ReactNode {
  const { t } = useTranslation(['guide', 'askAi']);
  const navigation = useNavigation();
  const aiPrompt = t('askAi:requests.explainText', { text });
  return (
    <EmptyState icon="search" message={message} detail={t('searchHint')}>
      <Button
        variant="secondary"
        icon="sparkles-outline"
        label={t('askAi:title')}
        onPress={() => navigation.navigate('AskAi', { text: aiPrompt })}
      />
    </EmptyState>
  );
}
