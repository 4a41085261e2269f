import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { Alert } from '@Types/alert';
import { formatAlertSubject, formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { getAlertHue } from '@Utils/Alerts/alertThreat';

import { AppText, type ContentColor } from '../AppText';
import { Icon } from '../Icon';
import { IconSquare } from '../IconSquare';

interface AlertHeadingProps {
  alert: Alert;
  subtitle: string;
  subtitleColor: ContentColor;
}

/** The first line of a control that opens Alert detail. */
export function AlertHeading({ alert, subtitle, subtitleColor }: AlertHeadingProps): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const hue = getAlertHue(alert);
  const subject = formatAlertSubject(alert);
  return (
    <View style={styles.heading}>
      {!isNarrowLayout && <IconSquare isFilled icon="warning" hue={hue} />}
      <View style={styles.text}>
        <AppText variant="label">{formatAlertTitle(alert)}</AppText>
        {subject !== undefined && (
          <AppText variant="caption" numberOfLines={3}>
            {subject}
          </AppText>
        )}
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      </View>
      {isNarrowLayout ? (
        <Icon name="warning" size={24} color={hue} />
      ) : (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));
