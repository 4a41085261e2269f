import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { WrapRow } from '@Components/Layout/WrapRow';
import type { QuestionContent } from '@Types/quiz';
import { formatQuestionForAi } from '@Utils/Learning/Quiz/questionFormat';
import { listAnswerTexts } from '@Utils/Learning/Quiz/questions';

interface QuestionHelpProps {
  question: QuestionContent;
  style?: StyleProp<ViewStyle>;
}

export function QuestionHelp({ question, style }: QuestionHelpProps): ReactNode {
  const { t } = useTranslation(['guide', 'askAi']);
  const navigation = useNavigation();
  const lookup = { text: [question.prompt, ...listAnswerTexts(question)].join('\n') };
  return (
    <WrapRow variant="chips" style={style}>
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
