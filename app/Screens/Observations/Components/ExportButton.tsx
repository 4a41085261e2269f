import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/IconButton';
import { useServices } from '@Contexts/ServicesContext';
import type { ObservationSeries } from '@Types/observations';
import { showToast } from '@Utils/toast';

import { buildCsvFile } from '../buildCsvFile';

export function ExportButton({ series }: { series: ObservationSeries | undefined }): ReactNode {
  const { t } = useTranslation('observations');
  const { share } = useServices();
  if (!series?.reports.length) return null;
  return (
    <IconButton
      icon="share-outline"
      label={t('export.label')}
      onPress={() =>
        void share.shareCsvFile(buildCsvFile(series)).catch(() => showToast(t('export.failed')))
      }
    />
  );
}
