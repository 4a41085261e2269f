import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { AlertSummary } from '@Types/alert';
import { formatAlertSubject, formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { getHazardFamily } from '@Utils/Alerts/hazardFamily';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getAlertAppearance } from './alertAppearance';
import { HazardIcon } from './HazardIcon';

interface AlertHeadingProps {
  alert: AlertSummary;
  subtitle: string;
}

/** The first lines of a control that opens an alert. */
export function AlertHeading({ alert, subtitle }: AlertHeadingProps): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const { textColor, secondaryColor, iconColor } = getAlertAppearance(alert, useTheme());
  const subject = formatAlertSubject(alert);
  return (
    <View style={styles.heading}>
      <View style={!isNarrowLayout && styles.titleRow}>
        <HazardIcon family={getHazardFamily(alert.event)} color={iconColor} />
        <AppText variant="heading" color={textColor} style={styles.title}>
          {formatAlertTitle(alert)}
        </AppText>
        {!isNarrowLayout && <Icon name="chevron-forward" size={18} color={secondaryColor} />}
      </View>
      {subject !== undefined && (
        <AppText variant="captionStrong" color={textColor} numberOfLines={3}>
          {subject}
        </AppText>
      )}
      <AppText color={textColor}>{subtitle}</AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({
  heading: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1 },
}));
