import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@Components/Notice';
import { joinDetails } from '@Utils/text';

import type { ImportReview } from '../hooks/useImportReview';

interface ImportSummaryProps {
  review: ImportReview;
  readyCount: number;
}

/** Never green, because only the user can tell whether the answers were read correctly. */
export function ImportSummary({ review, readyCount }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const skippedCount = review.entries.length - readyCount;
  const lineCount = review.unusedLines.length;
  const columnCount = review.columns.filter(({ role }) => role === 'unused').length;
  const unusedText = joinDetails([
    lineCount > 0 && t('import.lineCount', { count: lineCount }),
    columnCount > 0 && t('import.columnCount', { count: columnCount }),
  ]);
  const warnings = [
    skippedCount > 0 && t('import.skipped', { count: skippedCount }),
    unusedText !== '' && t('import.unused', { unusedText }),
  ].filter(Boolean);
  return (
    <>
      <Notice
        hue={warnings.length > 0 ? 'orange' : 'indigo'}
        icon={warnings.length > 0 ? 'alert-circle' : 'information-circle'}
        message={[t('import.ready', { count: readyCount }), ...warnings].join('\n')}
      />
      {readyCount === 0 && (
        <Notice hue="indigo" message={t(review.table ? 'import.tableHint' : 'import.listHint')} />
      )}
    </>
  );
}
