import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { WrapRow } from '@Components/Layout/WrapRow';
import type { QuestionContent } from '@Types/quiz';
import { formatQuestionForAi } from '@Utils/Learning/Quiz/questionFormat';

export function QuestionHelp({ question }: { question: QuestionContent }): ReactNode {
  const { t } = useTranslation(['guide', 'askAi']);
  const navigation = useNavigation();
  const lookup = { text: [question.prompt, ...question.choices].join('\n') };
  return (
    <WrapRow variant="chips">
      <Chip
        icon="book-outline"
        label={t('lookUp')}
        onPress={() => navigation.navigate('Guide', { lookup })}
      />
      <Chip
        icon="sparkles-outline"
        label={t('askAi:title')}
        onPress={() => navigation.navigate('AskAi', { text: formatQuestionForAi(question) })}
      />
    </WrapRow>
  );
}
