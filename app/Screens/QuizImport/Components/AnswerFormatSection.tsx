import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { Sheet } from '@Components/Overlays/Sheet';
import type { AnswerFormat, QuestionDraft } from '@Types/quizImport';
import { resolveAnswer } from '@Utils/Learning/Import/resolveAnswers';
import { getAnswerText } from '@Utils/Learning/Quiz/questions';

import { formatExcerpt } from '../excerpt';
import type { ImportReview } from '../hooks/useImportReview';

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const example = useMemo(() => findExample(drafts, undecidedFormats), [drafts, undecidedFormats]);
  if (!example) return null;

  const exampleText = t('import.format.example', {
    prompt: formatExcerpt(example.prompt),
    answerText: formatExcerpt(example.answerText),
  });

  const renderOption = (option: AnswerFormat, isSelected?: boolean): ReactNode => {
    const answer = readAnswer(example, option);
    return (
      <ListRow
        key={option}
        title={t(`import.format.names.${option}`)}
        subtitle={answer ? t('import.format.result', { answer }) : t('import.format.noResult')}
        isSelected={isSelected}
        onPress={() => {
          setIsSheetOpen(false);
          chooseFormat(option);
        }}
      />
    );
  };

  if (undecidedFormats.length > 0) {
    return (
      <ListSection title={t('import.format.question')} hint={exampleText}>
        {undecidedFormats.map((option) => renderOption(option))}
      </ListSection>
    );
  }

  return (
    <>
      <ListRow
        icon="key-outline"
        hue="purple"
        title={t('import.format.title')}
        subtitle={t(`import.format.names.${format ?? 'mixed'}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={t('import.format.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="textSecondary">{exampleText}</AppText>
        {FORMATS.map((option) => renderOption(option, option === format))}
      </Sheet>
    </>
  );
}
