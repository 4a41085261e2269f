import type { AlertSummary } from '@Types/alert';
import { getAlertHue, isWarning } from '@Utils/Alerts/alertThreat';
import type { Theme } from '@Utils/theme';

import type { ContentColor } from '../AppText';

// The red of the palette is a pastel, which is too mild for the greatest threats.
const EXTREME_FILL = '#C62828';
const HIGH_CONTRAST_EXTREME_FILL = '#9B1B1B';

export interface AlertAppearance {
  surface: { backgroundColor: string; borderColor: string };
  textColor: ContentColor;
  secondaryColor: ContentColor;
  iconColor: ContentColor;
}

/** A warning is solid. A watch or an advisory is outlined. */
export function getAlertAppearance(alert: AlertSummary, theme: Theme): AlertAppearance {
  const hue = getAlertHue(alert);
  if (!isWarning(alert)) {
    return {
      surface: { backgroundColor: theme.colors.surface, borderColor: theme.hues[hue].text },
      textColor: 'textPrimary',
      secondaryColor: 'textSecondary',
      iconColor: hue,
    };
  }
  const extremeFill = theme.isHighContrast ? HIGH_CONTRAST_EXTREME_FILL : EXTREME_FILL;
  const fill = hue === 'red' ? extremeFill : theme.hues[hue].fill;
  const color = hue === 'red' ? 'onAccent' : 'onFill';
  return {
    surface: {
      backgroundColor: fill,
      borderColor: theme.isHighContrast ? theme.colors.outline : fill,
    },
    textColor: color,
    secondaryColor: color,
    iconColor: color,
  };
}
