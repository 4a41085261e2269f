import {
  type FieldErrors,
  type Resolver,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

import { MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import { i18n } from '@Locales/i18n';
import type { ChoiceQuestion, Flashcard, QuestionContent, SourceKind } from '@Types/quiz';
import { NO_ANSWER, removeEmptyChoices } from '@Utils/Learning/Quiz/choices';
import type { QuestionKind } from '@Utils/Learning/Quiz/questions';
import { listValidationErrors } from '@Utils/Learning/Quiz/quizRules';
import { normalizeText } from '@Utils/text';

/** Has the fields of both kinds, so that a change of `kind` loses no input. */
interface QuestionValues extends ChoiceQuestion, Flashcard {
  kind: QuestionKind;
  sourceKind: SourceKind;
  /** Text from a photo or a file that starts the next question. */
  remainingText: string;
}

const FIELD_NAMES = [
  'kind',
  'prompt',
  'answer',
  'choices',
  'answerIndex',
  'explanation',
  'sourceKind',
  'remainingText',
] as const;

const EMPTY_VALUES: QuestionValues = {
  kind: 'choices',
  prompt: '',
  answer: '',
  choices: ['', ''],
  answerIndex: NO_ANSWER,
  explanation: '',
  sourceKind: 'text',
  remainingText: '',
};

const cleanText = (text: string): string => normalizeText(text).trim();

export function buildQuestion({
  kind,
  answer,
  answerIndex,
  ...input
}: QuestionValues): QuestionContent {
  const texts = { prompt: cleanText(input.prompt), explanation: cleanText(input.explanation) };
  return kind === 'flashcard'
    ? { ...texts, answer: cleanText(answer) }
    : { ...texts, ...removeEmptyChoices({ choices: input.choices.map(cleanText), answerIndex }) };
}

const resolver: Resolver<QuestionValues, unknown, QuestionContent> = (input) => {
  const values = buildQuestion(input);
  const errorEntries = listValidationErrors(values).map(({ field, problem }) => [
    field,
    {
      type: problem,
      message: i18n.t(`quizzes:question.errors.${problem}`, { max: MAX_QUESTION_TEXT_LENGTH }),
    },
  ]);
  return errorEntries.length > 0
    ? { values: {}, errors: Object.fromEntries(errorEntries) }
    : { values, errors: {} };
};

export interface QuestionForm extends Pick<
  UseFormReturn<QuestionValues, unknown, QuestionContent>,
  'getValues' | 'handleSubmit'
> {
  values: QuestionValues;
  errors: FieldErrors<QuestionValues>;
  isDirty: boolean;
  changeValues: (changes: Partial<QuestionValues>) => void;
}

export function useQuestionForm(initialValues: Partial<QuestionValues> | undefined): QuestionForm {
  const { control, formState, getValues, setValue, handleSubmit, trigger } = useForm({
    resolver,
    defaultValues: { ...EMPTY_VALUES, ...initialValues },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control, compute: (allValues) => allValues });

  function changeValues(changes: Partial<QuestionValues>): void {
    for (const name of FIELD_NAMES) {
      const value = changes[name];
      if (value !== undefined) setValue(name, value, { shouldDirty: true });
    }
    // The rules span several fields, so a change to one can clear the error of another.
    if (isSubmitted) void trigger();
  }

  return { values, errors, isDirty, getValues, handleSubmit, changeValues };
}
