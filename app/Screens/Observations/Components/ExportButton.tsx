import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/Controls/IconButton';
import { useServices } from '@Contexts/ServicesContext';
import { showToast } from '@Utils/toast';

import { buildCsvFile } from '../buildCsvFile';
import type { Span } from '../entries';

export function ExportButton({ span }: { span: Span }): ReactNode {
  const { t } = useTranslation('observations');
  const { share } = useServices();
  return (
    <IconButton
      icon="share-outline"
      label={t('export.label')}
      onPress={() =>
        void share.shareCsvFile(buildCsvFile(span)).catch(() => showToast(t('export.failed')))
      }
    />
  );
}
