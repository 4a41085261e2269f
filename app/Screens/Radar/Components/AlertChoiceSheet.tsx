import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertRow } from '@Components/Alerts/AlertRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import type { Alert } from '@Types/alert';
import { sortAlertsByThreat } from '@Utils/Alerts/alertThreat';

interface AlertChoiceSheetProps extends SheetVisibility {
  alerts: Alert[];
  timeZone: string | undefined;
  onSelect: (alertId: string) => void;
}

export function AlertChoiceSheet({
  alerts,
  timeZone,
  onSelect,
  ...visibility
}: AlertChoiceSheetProps): ReactNode {
  const { t } = useTranslation('radar');
  return (
    <Sheet title={t('alerts.choiceTitle', { count: alerts.length })} {...visibility}>
      {sortAlertsByThreat(alerts).map((alert) => (
        <AlertRow
          key={alert.id}
          alert={alert}
          timeZone={timeZone}
          onPress={() => onSelect(alert.id)}
        />
      ))}
    </Sheet>
  );
}
