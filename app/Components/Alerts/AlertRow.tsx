import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Alert, AlertRelation } from '@Types/alert';
import { formatAlertPeriod } from '@Utils/Alerts/alertFormat';
import { getAlertHue, isAlertUrgent } from '@Utils/Alerts/alertThreat';

import { AppText } from '../AppText';
import { AlertBadges } from './AlertBadges';
import { AlertHeading } from './AlertHeading';

interface AlertRowProps {
  alert: Alert;
  relation?: AlertRelation;
  /** The default is the device's time zone. */
  timeZone?: string;
  onPress: () => void;
}

export function AlertRow({ alert, relation, timeZone, onPress }: AlertRowProps): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const period = formatAlertPeriod(alert, useNow(), useTimeFormat(timeZone));
  const hue = getAlertHue(alert);
  const { tint } = useTheme().hues[hue];
  // The sort order puts a watch above its warning, so the warning needs the emphasis.
  const isUrgent = relation !== undefined && isAlertUrgent({ ...alert, relation });
  return (
    <Touchable
      testID="alert-row"
      onPress={() => onPress()}
      style={[styles.row, isUrgent && { backgroundColor: tint }]}
    >
      <AlertHeading
        alert={alert}
        subtitle={t('inEffect', { period })}
        subtitleColor={isUrgent ? hue : 'textSecondary'}
      />
      <AlertBadges alert={alert} relation={relation} />
      {alert.areaDescription !== null && (
        <AppText
          variant="caption"
          color={isUrgent ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {alert.areaDescription}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: {
    gap: SPACING.sm + 2,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
}));
