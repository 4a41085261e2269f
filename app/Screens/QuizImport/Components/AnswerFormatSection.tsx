import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswerFormat, QuestionDraft } from '@Types/quizImport';
import { resolveAnswer } from '@Utils/Learning/Import/resolveAnswers';
import { getAnswerText } from '@Utils/Learning/Quiz/questions';

import { formatExcerpt } from '../excerpt';
import type { ImportReview } from '../hooks/useImportReview';
import { FileSetting } from './FileSetting';

const FORMATS: AnswerFormat[] = ['letter', 'numberFrom1', 'numberFrom0', 'text', 'extraChoice'];

function readAnswer(draft: QuestionDraft, format: AnswerFormat): string {
  return formatExcerpt(getAnswerText(resolveAnswer(draft, format).question));
}

/** Returns the question for which `formats` give the most distinct answers. */
function findExample(drafts: QuestionDraft[], formats: AnswerFormat[]): QuestionDraft | undefined {
  return drafts
    .filter(({ choices, answerText }) => answerText !== '' && choices.some(Boolean))
    .map((draft) => ({
      draft,
      answers: new Set(formats.map((format) => readAnswer(draft, format)).filter(Boolean)),
    }))
    .sort((first, second) => second.answers.size - first.answers.size)[0]?.draft;
}

/** Asks how the answers are read if several formats fit. Otherwise shows the format in use. */
export function AnswerFormatSection({ review }: { review: ImportReview }): ReactNode {
  const { drafts, format, undecidedFormats, chooseFormat } = review;
  const { t } = useTranslation('quizzes');
  const example = useMemo(() => findExample(drafts, undecidedFormats), [drafts, undecidedFormats]);
  if (!example) return null;

  const isUndecided = undecidedFormats.length > 0;
  return (
    <FileSetting
      summary={{
        icon: 'key-outline',
        title: t('import.format.title'),
        subtitle: t(`import.format.names.${format ?? 'mixed'}`),
      }}
      question={t('import.format.question')}
      hint={t('import.format.example', {
        prompt: formatExcerpt(example.prompt),
        answerText: formatExcerpt(example.answerText),
      })}
      isUndecided={isUndecided}
      options={isUndecided ? undecidedFormats : FORMATS}
      value={format}
      getOptionLabel={(option) => {
        const answer = readAnswer(example, option);
        return {
          title: t(`import.format.names.${option}`),
          subtitle: answer ? t('import.format.result', { answer }) : t('import.format.noResult'),
        };
      }}
      onChange={chooseFormat}
    />
  );
}
