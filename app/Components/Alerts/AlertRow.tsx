import type { ReactNode } from 'react';

import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { AlertRelation, AlertSummary } from '@Types/alert';
import { formatAlertPeriod, formatAlertScope, formatSeverity } from '@Utils/Alerts/alertFormat';
import { listThreatLabels } from '@Utils/Alerts/threatFormat';
import { joinDetails } from '@Utils/text';

import { AppText } from '../AppText';
import { getAlertAppearance } from './alertAppearance';
import { AlertHeading } from './AlertHeading';
import { ThreatChips } from './ThreatChips';

interface AlertRowProps {
  alert: AlertSummary;
  relation?: AlertRelation;
  /** The default is the device's time zone. */
  timeZone?: string;
  onPress: () => void;
}

export function AlertRow({ alert, relation, timeZone, onPress }: AlertRowProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const period = formatAlertPeriod(alert, useNow(), useTimeFormat(timeZone));
  const { surface, secondaryColor } = getAlertAppearance(alert, useTheme());
  return (
    <Touchable testID="alert-row" onPress={() => onPress()} style={[styles.row, surface]}>
      <AlertHeading alert={alert} subtitle={formatAlertScope(relation, period)} />
      <ThreatChips labels={listThreatLabels(alert, units)} />
      <AppText variant="caption" color={secondaryColor} numberOfLines={2}>
        {joinDetails([formatSeverity(alert.severity), alert.areaDescription])}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { gap: SPACING.sm, padding: SPACING.md + 2, borderRadius: RADIUS.card, borderWidth: 2 },
}));
