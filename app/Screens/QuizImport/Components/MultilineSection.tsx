import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatExcerpt } from '../excerpt';
import type { ImportReview } from '../hooks/useImportReview';
import { FileSetting } from './FileSetting';

const MULTILINE_FIELDS = ['definition', 'term', 'none'] as const;

/** Quizlet does not quote line breaks, so only the user can tell which card such a line is in. */
export function MultilineSection({ review }: { review: ImportReview }): ReactNode {
  const { table, undelimitedLine, isMultilineUndecided, changeTable } = review;
  const { t } = useTranslation('quizzes');
  if (!table || !undelimitedLine) return null;

  return (
    <FileSetting
      summary={{
        icon: 'return-down-back',
        title: t('import.multiline.title'),
        subtitle: table.multilineField && t(`import.multiline.fields.${table.multilineField}`),
      }}
      question={t('import.multiline.question')}
      hint={t('import.multiline.example', { text: formatExcerpt(undelimitedLine) })}
      isUndecided={isMultilineUndecided}
      options={MULTILINE_FIELDS}
      value={table.multilineField}
      getOptionLabel={(field) => ({ title: t(`import.multiline.fields.${field}`) })}
      onChange={(multilineField) => changeTable({ ...table, multilineField })}
    />
  );
}
