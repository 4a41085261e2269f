import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import type { QuestionContent } from '@Types/quiz';
import { formatQuestionForAi } from '@Utils/Learning/Quiz/questionFormat';
import { listAnswerTexts } from '@Utils/Learning/Quiz/questions';

import { AskAiChip } from './AskAiChip';
import { GuideLookupChip } from './GuideLookupChip';

interface QuestionHelpProps {
  question: QuestionContent;
  style?: StyleProp<ViewStyle>;
}

export function QuestionHelp({ question, style }: QuestionHelpProps): ReactNode {
  return (
    <WrapRow variant="chips" style={style}>
      <GuideLookupChip text={[question.prompt, ...listAnswerTexts(question)].join('\n')} />
      <AskAiChip text={formatQuestionForAi(question)} />
    </WrapRow>
  );
}
