import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';

import { formatExcerpt } from '../excerpt';
import type { ImportReview } from '../hooks/useImportReview';

const MULTILINE_FIELDS = ['definition', 'term', 'none'] as const;

/** Quizlet does not quote line breaks, so only the user can tell which card such a line is in. */
export function MultilineSection({ review }: { review: ImportReview }): ReactNode {
  const { table, undelimitedLine, changeTable } = review;
  const { t } = useTranslation('quizzes');
  if (!table || !undelimitedLine) return null;

  return (
    <ListSection
      title={t('import.multiline.question')}
      hint={t('import.multiline.example', { text: formatExcerpt(undelimitedLine) })}
    >
      {MULTILINE_FIELDS.map((multilineField) => (
        <ListRow
          key={multilineField}
          title={t(`import.multiline.fields.${multilineField}`)}
          isSelected={multilineField === table.multilineField}
          onPress={() => changeTable({ ...table, multilineField })}
        />
      ))}
    </ListSection>
  );
}
