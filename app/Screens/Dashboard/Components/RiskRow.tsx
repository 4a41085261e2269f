import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useTimeFormat } from '@Hooks/useUnits';
import type { OutlookHazard, PlaceRisk } from '@Types/outlook';
import type { Place } from '@Types/place';
import { findPeakRisk } from '@Utils/Outlooks/placeRisk';
import {
  formatLevelName,
  formatMainThreat,
  formatRiskDay,
  getLevelHue,
  LEVEL_HUES,
} from '@Utils/Outlooks/riskFormat';
import { joinDetails } from '@Utils/text';

interface RiskRowProps {
  place: Place;
  hazard: OutlookHazard;
  risks: PlaceRisk[];
  isStale: boolean;
}

/** The highest of `risks`. Renders nothing if no day has a risk. */
export function RiskRow({ place, hazard, risks, isStale }: RiskRowProps): ReactNode {
  const { t } = useTranslation('outlooks');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { hues, isLargeText } = useTheme();
  const { timeZone } = useTimeFormat(usePlaceTimeZone(place));
  const formatDay = (date: string): string => formatRiskDay(date, now, timeZone).long;

  const peakRisk = findPeakRisk(risks);
  if (!peakRisk) return null;
  const { level, chances, day } = peakRisk;
  const firstRisk = risks.find((risk) => risk.level > 0) ?? peakRisk;
  const title = t('card.title', { hazard: t(`${hazard}.title`), day: formatDay(day.date) });
  const levelCount = LEVEL_HUES[hazard].length;
  const subtitle = joinDetails([
    formatLevelName(hazard, level),
    formatMainThreat(chances),
    firstRisk !== peakRisk &&
      t('card.earlierRisk', { level: firstRisk.level, day: formatDay(firstRisk.day.date) }),
    isStale && t('card.stale'),
  ]);
  return (
    <Touchable
      aria-label={t('card.label', { title, level, levelCount, subtitle })}
      onPress={() => navigation.navigate('Outlook', { hazard, date: day.date })}
      style={styles.row}
    >
      <View style={[styles.level, { backgroundColor: hues[getLevelHue(hazard, level)].fill }]}>
        <AppText variant="heading" color="onFill">{`${level}/${levelCount}`}</AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  level: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.badge,
  },
  text: isLargeText ? { width: '100%' } : { flex: 1 },
}));
