import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertHeading } from '@Components/Alerts/AlertHeading';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { PlaceAlert } from '@Types/alert';
import { formatAlertPeriod } from '@Utils/Alerts/alertFormat';
import { getAlertHue } from '@Utils/Alerts/alertThreat';
import type { TimeFormat } from '@Utils/timeFormat';

const DIVIDER_ALPHA_HEX = '40';

interface AlertBannerProps {
  alert: PlaceAlert;
  timeFormat: TimeFormat;
  /** Shown below the alert, as one button that opens the Alerts screen. */
  footerLines: string[];
}

export function AlertBanner({ alert, timeFormat, footerLines }: AlertBannerProps): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const navigation = useNavigation();
  const hue = getAlertHue(alert);
  const { fill, tint } = useTheme().hues[hue];
  const period = formatAlertPeriod(alert, useNow(), timeFormat);

  return (
    <View
      testID="alert-banner"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Touchable
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        style={styles.alert}
      >
        <AlertHeading
          alert={alert}
          subtitle={`${t(`relation.${alert.relation}`)} · ${period}`}
          subtitleColor={hue}
        />
      </Touchable>
      {footerLines.length > 0 && (
        <Touchable
          onPress={() => navigation.navigate('Alerts')}
          style={[styles.footer, { borderTopColor: fill + DIVIDER_ALPHA_HEX }]}
        >
          <View style={styles.footerText}>
            {footerLines.map((line) => (
              <AppText key={line} variant="caption">
                {line}
              </AppText>
            ))}
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  banner: { borderRadius: RADIUS.card, ...outline },
  alert: { padding: SPACING.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  footerText: { flex: 1, gap: SPACING.xs },
}));
