import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { SPACING } from '@Constants/layout';
import { SITE_PRODUCT_IDS } from '@Constants/localRadar';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import { localRadarStore } from '@Stores/localRadarStore';

/** Keeps the preceding chip within reach. */
const LEADING_WIDTH = 130;

export function ProductChips(): ReactNode {
  const { t } = useTranslation('localRadar');
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const isCompact = useIsCompactLayout();
  const store = useStore(localRadarStore);
  const productId = useStoreState(localRadarStore, (state) => state.productId);
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const scrollX = Math.max(
    0,
    (chipOffsets[productId] ?? 0) - (isCompact ? SPACING.xxl : LEADING_WIDTH),
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('productsLabel')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {SITE_PRODUCT_IDS.map((id) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [id]: layout.x }))
          }
        >
          <Chip
            label={t(`products.${id}.name`)}
            isSelected={id === productId}
            onPress={() => store.setState({ productId: id })}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.xs,
  },
  row: { gap: SPACING.xs + 2, paddingHorizontal: SPACING.md },
}));
