import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@Components/Layout/WrapRow';
import type { AlertRelation } from '@Types/alert';
import type { IconName } from '@Types/icon';
import { formatSeverity } from '@Utils/Alerts/alertFormat';
import { getSeverityHue } from '@Utils/Alerts/alertSelection';

import { Badge } from '../Badge';

const RELATION_ICONS: Record<AlertRelation, IconName> = {
  includes: 'location',
  mayInclude: 'help-circle-outline',
  nearby: 'navigate-outline',
};

interface AlertBadgesProps {
  severity: string;
  relation?: AlertRelation;
}

export function AlertBadges({ severity, relation }: AlertBadgesProps): ReactNode {
  const { t } = useTranslation('alerts');
  const hue = getSeverityHue(severity);
  return (
    <WrapRow>
      <Badge hue={hue} label={formatSeverity(severity)} />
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
