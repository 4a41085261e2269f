import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/Controls/IconButton';
import { useServices } from '@Contexts/ServicesContext';
import { useUnits } from '@Hooks/useUnits';
import { showToast } from '@Utils/toast';

import { buildCsvFile } from '../buildCsvFile';
import { type EntryFilter, filterEntries, type Span } from '../entries';

export function ExportButton({ span, filter }: { span: Span; filter: EntryFilter }): ReactNode {
  const { t } = useTranslation('observations');
  const { share } = useServices();
  const units = useUnits();
  return (
    <IconButton
      icon="share-outline"
      label={t('export.label')}
      isDisabled={filterEntries(span.entries, filter).length === 0}
      onPress={() =>
        void share
          .shareCsvFile(buildCsvFile(span, filter, units))
          .catch(() => showToast(t('export.failed')))
      }
    />
  );
}
