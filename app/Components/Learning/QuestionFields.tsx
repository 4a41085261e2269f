import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import type { ErrorScroll } from '@Hooks/Learning/useErrorScroll';
import { buildQuestion, type QuestionForm } from '@Hooks/Learning/useQuestionForm';
import { QUESTION_KINDS } from '@Utils/Learning/Quiz/questions';

import { ChoiceFields } from './ChoiceFields';
import { QuestionHelp } from './QuestionHelp';
import { QuestionTextField } from './QuestionTextField';

interface QuestionFieldsProps extends PropsWithChildren, Pick<ErrorScroll, 'recordLayout'> {
  form: QuestionForm;
}

/** `children` follow the prompt. */
export function QuestionFields({ form, recordLayout, children }: QuestionFieldsProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const { kind, prompt } = form.values;
  return (
    <>
      <SegmentedControl
        label={t('question.kind')}
        options={QUESTION_KINDS}
        value={kind}
        getOptionLabel={(option) => t(`question.kinds.${option}`)}
        onChange={(option) => form.changeValues({ kind: option })}
      />
      <View onLayout={(event) => recordLayout('prompt', event)}>
        <QuestionTextField form={form} name="prompt" />
      </View>
      {children}
      <View onLayout={(event) => recordLayout('answer', event)}>
        {kind === 'flashcard' ? (
          <QuestionTextField form={form} name="answer" />
        ) : (
          <ChoiceFields form={form} />
        )}
      </View>
      <View onLayout={(event) => recordLayout('explanation', event)}>
        <QuestionTextField form={form} name="explanation" />
      </View>
      {prompt.trim() !== '' && <QuestionHelp question={buildQuestion(form.values)} />}
    </>
  );
}
