import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDecodeQuery } from '@Api/Aviation/decodeQuery';
import { Screen } from '@Components/Layout/Screen';
import { QueryContent } from '@Components/States/QueryContent';
import type { RawReportParams } from '@Types/aviation';
import type { ScreenProps } from '@Types/navigation';

import { DecodedReport } from './Components/DecodedReport';

function RawReportDetail({ raw, referenceTime, ...provenance }: RawReportParams): ReactNode {
  const { t } = useTranslation('report');
  const query = useDecodeQuery({ raw, referenceTime });
  if (query.data) return <DecodedReport report={query.data} {...provenance} />;
  return (
    <Screen title={t('title')}>
      <QueryContent query={query} skeletonHeights={[250, 380]} failureMessage={t('decodeFailed')}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

export function ReportDetail({ route: { params } }: ScreenProps<'ReportDetail'>): ReactNode {
  return 'report' in params ? <DecodedReport {...params} /> : <RawReportDetail {...params} />;
}
