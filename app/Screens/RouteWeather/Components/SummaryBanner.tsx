import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Icon } from '@Components/Icon';
import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { i18n } from '@Locales/i18n';
import { formatAltitude, formatNauticalMiles } from '@Utils/Aviation/aviationFormat';
import { joinDetails } from '@Utils/text';

import type { Flight } from '../flight';
import type { TextContext } from '../itemText';

interface SummaryBannerProps {
  flight: Flight;
  airspeedKt: number;
  findingCount: number;
  context: TextContext;
}

function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  return i18n.t(`routeWeather:summary.${values.hours > 0 ? 'hours' : 'minutes'}`, values);
}

/** Without findings the banner is neutral: an absence of findings is not a clearance. */
export function SummaryBanner({
  flight,
  airspeedKt,
  findingCount,
  context: { route, formatDeviceTime },
}: SummaryBannerProps): ReactNode {
  const { t } = useTranslation('routeWeather');
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const hasFindings = findingCount > 0;
  const color = hasFindings ? 'onFill' : 'textPrimary';
  const time = formatDeviceTime(flight.departureTime);
  const durationMs = flight.arrivalTime - flight.departureTime;
  const tailwindKt = Math.round(route.distanceNm / (durationMs / HOUR_MS) - airspeedKt);
  const hasAllWinds = flight.steps.every(({ wind, isWindTooStrong }) => wind && !isWindTooStrong);
  const speedKt = Math.abs(tailwindKt);

  return (
    <View testID="route-summary" style={[styles.banner, hasFindings && styles.caution]}>
      <View style={styles.title}>
        {hasFindings && !isNarrowLayout && <Icon name="warning" color={color} />}
        <Heading aria-live="polite" color={color}>
          {hasFindings
            ? t('summary.findings', { count: findingCount, time })
            : t('summary.noFindings', { time })}
        </Heading>
      </View>
      <AppText color={color}>
        {joinDetails([
          formatAltitude(route.altitudeFt),
          formatNauticalMiles(route.distanceNm),
          formatDuration(durationMs),
          hasAllWinds &&
            speedKt > 0 &&
            t(tailwindKt > 0 ? 'summary.tailwind' : 'summary.headwind', { speedKt }),
        ])}
      </AppText>
      {!hasFindings && (
        <AppText variant="caption" color="textSecondary">
          {t('summary.noFindingsDetail')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, hues, outline }) => ({
  banner: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  caution: { backgroundColor: hues.orange.fill },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
