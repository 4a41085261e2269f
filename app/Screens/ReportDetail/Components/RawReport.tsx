import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasNoReport, useDecodeQuery } from '@Api/Aviation/decodeQuery';
import { AppText } from '@Components/AppText';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { QueryContent } from '@Components/States/QueryContent';
import type { RawReportParams, StationReportParams } from '@Types/aviation';

import { DecodedReport } from './DecodedReport';

/** Decodes a provider's report on the server. */
export function RawReport({
  raw,
  referenceTime,
  ...reportProps
}: RawReportParams | StationReportParams): ReactNode {
  const { t } = useTranslation('report');
  const query = useDecodeQuery({ raw, referenceTime });
  const isUnrecognized = hasNoReport(query.data);
  if (query.data && !isUnrecognized) return <DecodedReport report={query.data} {...reportProps} />;
  return (
    <Screen title={t('title')}>
      {isUnrecognized ? (
        <Notice message={t('unrecognized')}>
          <AppText variant="mono">{raw}</AppText>
        </Notice>
      ) : (
        <QueryContent query={query} skeletonHeights={[250, 380]} failureMessage={t('decodeFailed')}>
          {() => null}
        </QueryContent>
      )}
    </Screen>
  );
}
