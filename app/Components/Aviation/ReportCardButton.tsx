import type { PropsWithChildren, ReactNode } from 'react';

import { Touchable } from '@Components/Controls/Touchable';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { useOpenReport } from '@Hooks/Aviation/useOpenReport';
import type { SourcedData } from '@Types/api';
import type { AviationReport } from '@Types/aviation';

interface ReportCardButtonProps extends PropsWithChildren {
  report: AviationReport;
  origin: SourcedData;
}

/** A card that summarizes `report` and opens its detail. */
export function ReportCardButton({ report, origin, children }: ReportCardButtonProps): ReactNode {
  const openReport = useOpenReport();
  return (
    <Touchable testID="report-card" onPress={() => openReport(report, origin)}>
      <Card style={{ gap: SPACING.sm }}>{children}</Card>
    </Touchable>
  );
}
