import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@Components/Layout/WrapRow';
import type { Alert, AlertRelation } from '@Types/alert';
import type { IconName } from '@Types/icon';
import { formatSeverity } from '@Utils/Alerts/alertFormat';
import { getAlertHue } from '@Utils/Alerts/alertThreat';

import { Badge } from '../Badge';

const RELATION_ICONS: Record<AlertRelation, IconName> = {
  includes: 'location',
  mayInclude: 'help-circle-outline',
  nearby: 'navigate-outline',
};

interface AlertBadgesProps {
  alert: Alert;
  relation?: AlertRelation;
}

export function AlertBadges({ alert, relation }: AlertBadgesProps): ReactNode {
  const { t } = useTranslation('alerts');
  const hue = getAlertHue(alert);
  return (
    <WrapRow>
      <Badge hue={hue} label={formatSeverity(alert.severity)} />
      {relation && (
        <Badge
          variant="outlined"
          hue={relation === 'nearby' ? 'gray' : hue}
          icon={RELATION_ICONS[relation]}
          label={t(`relation.${relation}`)}
        />
      )}
    </WrapRow>
  );
}
