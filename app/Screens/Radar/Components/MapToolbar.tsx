import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { NavigationButton } from '@Components/Layout/NavigationButton';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { ImageryProduct } from '@Types/imagery';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { FLOATING_SHADOW } from '../styles';

interface MapToolbarProps {
  product: ImageryProduct;
  source: string | undefined;
  onOpenLayers: () => void;
  onOpenLegend: () => void;
  onRecenter: () => void;
}

export function MapToolbar({ product, source, ...actions }: MapToolbarProps): ReactNode {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const name = t(`products.${product}.name`);

  return (
    <>
      <View style={styles.row}>
        <NavigationButton />
        <Touchable
          aria-label={t('picker.openLabel', { name })}
          onPress={actions.onOpenLayers}
          style={[styles.pill, styles.layerButton]}
        >
          <AppText variant="label" numberOfLines={1}>
            {name}
            {source !== undefined && !isCompact && (
              <AppText color="textSecondary">{t('picker.sourceSuffix', { source })}</AppText>
            )}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <IconButton
          icon="information-circle-outline"
          label={t('legend.title')}
          onPress={actions.onOpenLegend}
          style={styles.sideButton}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.pill}>
          <PlaceSwitcher />
        </View>
        <IconButton
          icon="navigate-outline"
          label={t('recenter')}
          onPress={actions.onRecenter}
          style={styles.sideButton}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  pill: { flexShrink: 1, flexDirection: 'row', borderRadius: RADIUS.pill, ...FLOATING_SHADOW },
  layerButton: {
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    ...outline,
  },
  sideButton: { marginLeft: 'auto', ...FLOATING_SHADOW },
}));
