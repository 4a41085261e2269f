import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { AlertRelation } from '@Types/alert';
import { formatSeverity } from '@Utils/alertFormat';
import { getSeverityHue } from '@Utils/alertSelection';

import { Badge } from '../Badge';
import type { IconName } from '../Icon';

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
  const styles = useStyles();
  const hue = getSeverityHue(severity);
  return (
    <View style={styles.badges}>
      <Badge hue={hue} label={formatSeverity(severity)} />
      {relation && (
        <Badge
          variant="outlined"
          hue={relation === 'nearby' ? 'gray' : hue}
          icon={RELATION_ICONS[relation]}
          label={t(`relation.${relation}`)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
