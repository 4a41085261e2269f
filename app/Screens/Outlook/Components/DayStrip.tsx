import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import type { OutlookHazard, PlaceRisk } from '@Types/outlook';
import {
  formatRiskDay,
  formatRiskHeadline,
  getLevelHue,
  LEVEL_HUES,
} from '@Utils/Outlooks/riskFormat';
import { hasReliableLevel } from '@Utils/Outlooks/riskQualification';

interface DayStripProps {
  hazard: OutlookHazard;
  risks: PlaceRisk[];
  selectedRisk: PlaceRisk;
  timeZone: string;
  onSelectDate: (date: string) => void;
}

function formatSymbol(hazard: OutlookHazard, risk: PlaceRisk): string {
  if (risk.status === 'emptyFile') return '–';
  if (hasReliableLevel(risk)) return `${risk.level}/${LEVEL_HUES[hazard].length}`;
  return risk.status === 'underAlert' ? '!' : '?';
}

export function DayStrip({
  hazard,
  risks,
  selectedRisk,
  timeZone,
  onSelectDate,
}: DayStripProps): ReactNode {
  const { t } = useTranslation('outlooks');
  const styles = useStyles();
  const now = useNow();
  return (
    <View role="radiogroup" aria-label={t('dayStrip')} style={styles.strip}>
      {risks.map((risk) => {
        const dayName = formatRiskDay(risk.day.date, now, timeZone);
        const hue = hasReliableLevel(risk) ? getLevelHue(hazard, risk.level) : 'orange';
        return (
          <Touchable
            key={risk.day.date}
            role="radio"
            aria-checked={risk === selectedRisk}
            aria-label={`${dayName.long}: ${formatRiskHeadline(hazard, risk)}`}
            onPress={() => onSelectDate(risk.day.date)}
            style={[styles.day, risk === selectedRisk && styles.selected]}
          >
            <AppText variant="caption" color="textSecondary">
              {dayName.short}
            </AppText>
            <AppText variant="heading" color={hue}>
              {formatSymbol(hazard, risk)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  day: {
    flexGrow: 1,
    flexBasis: 52 * textScale,
    alignItems: 'center',
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: outline.borderColor ?? colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
}));
