import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ChartViewName } from '@Types/forecast';

const VIEW_NAMES: ChartViewName[] = [
  'temperature',
  'precipitation',
  'wind',
  'humidity',
  'uv',
  'airQuality',
  'cloud',
];
/** Keeps a part of the previous chip visible. */
const SELECTED_CHIP_INSET = 80;

interface ChartViewChipsProps {
  value: ChartViewName;
  hasSnow: boolean;
  onChange: (viewName: ChartViewName) => void;
}

/** One row, which scrolls to the selected chip because a Dashboard tile can select any view. */
export function ChartViewChips({ value, hasSnow, onChange }: ChartViewChipsProps): ReactNode {
  const { t } = useTranslation('forecast');
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<ChartViewName, number>>>({});
  const scrollOffset = Math.max(0, (chipOffsets[value] ?? 0) - SELECTED_CHIP_INSET);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [isMotionReduced, scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={t('chart.viewLabel')} style={styles.row}>
        {VIEW_NAMES.map((name) => (
          <View
            key={name}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [name]: layout.x }))
            }
          >
            <Chip
              label={t(`chart.views.${name === 'precipitation' && hasSnow ? 'snow' : name}`)}
              isSelected={name === value}
              onPress={() => onChange(name)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
