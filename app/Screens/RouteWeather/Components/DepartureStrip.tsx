import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { ScrollRow } from '@Components/Layout/ScrollRow';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';

/** The part of the strip that stays visible before the initially selected time. */
const LEADING_WIDTH = 2 * MIN_TOUCH_SIZE;

interface DepartureStripProps {
  departures: { time: number; findingCount: number }[];
  selectedTime: number;
  onSelect: (time: number) => void;
}

export function DepartureStrip({
  departures,
  selectedTime,
  onSelect,
}: DepartureStripProps): ReactNode {
  const { t } = useTranslation(['routeWeather', 'aviation']);
  const styles = useStyles();
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  return (
    <View style={styles.strip}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {t('strip.title')}
      </AppText>
      <ScrollRow ref={scrollRef} role="radiogroup" aria-label={t('strip.title')}>
        {departures.map(({ time, findingCount }) => {
          const isSelected = time === selectedTime;
          const label = time === now ? t('aviation:now') : formatDeviceTime(time);
          return (
            <Touchable
              key={time === now ? 'now' : time}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('strip.option', { time: label, count: findingCount })}
              onPress={() => onSelect(time)}
              onLayout={({ nativeEvent: { layout } }) => {
                const x = Math.max(0, layout.x - LEADING_WIDTH);
                if (isSelected) scrollRef.current?.scrollTo({ x, animated: false });
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText variant="caption" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {label}
              </AppText>
              <AppText variant="label" color={findingCount > 0 ? 'orange' : 'textPrimary'}>
                {findingCount}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { gap: SPACING.xs },
  option: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm - 2,
    paddingVertical: 3,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText },
}));
