import type { ReactNode } from 'react';

import type { ScreenProps } from '@Types/navigation';

import { DecodedReport } from './Components/DecodedReport';
import { RawReport } from './Components/RawReport';

export function ReportDetail({
  route: { params },
}: ScreenProps<'ReportDetail' | 'StationReport'>): ReactNode {
  return 'report' in params ? <DecodedReport {...params} /> : <RawReport {...params} />;
}
