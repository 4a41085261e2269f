import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@Components/Controls/Touchable';
import { useOpenReport } from '@Hooks/Aviation/useOpenReport';
import type { SourcedData } from '@Types/api';
import type { AviationReport } from '@Types/aviation';

import { RawReportText } from './RawReportText';

interface RawReportButtonProps {
  report: AviationReport;
  origin: SourcedData;
}

export function RawReportButton({ report, origin }: RawReportButtonProps): ReactNode {
  const { t } = useTranslation('aviation');
  const openReport = useOpenReport();
  return (
    <Touchable
      aria-label={t('station.decodeLabel', { raw: report.raw })}
      onPress={() => openReport(report, origin)}
    >
      <RawReportText isPlain report={report} />
    </Touchable>
  );
}
