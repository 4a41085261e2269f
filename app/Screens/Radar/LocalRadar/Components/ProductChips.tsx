import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollingChipGroup } from '@Components/Controls/ScrollingChipGroup';
import { SPACING } from '@Constants/layout';
import { SITE_PRODUCT_IDS } from '@Constants/localRadar';
import { createStyles } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import { localRadarStore } from '@Stores/localRadarStore';

/** Keeps the preceding chip within reach. */
const LEADING_WIDTH = 130;

export function ProductChips(): ReactNode {
  const { t } = useTranslation('localRadar');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const store = useStore(localRadarStore);
  const productId = useStoreState(localRadarStore, (state) => state.productId);
  return (
    <ScrollingChipGroup
      label={t('productsLabel')}
      options={SITE_PRODUCT_IDS}
      value={productId}
      getOptionLabel={(id) => t(`products.${id}.name`)}
      onChange={(id) => store.setState({ productId: id })}
      leadingWidth={isCompact ? SPACING.xxl : LEADING_WIDTH}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    />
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
