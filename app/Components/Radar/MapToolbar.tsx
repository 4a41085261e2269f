import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { NavigationButton } from '@Components/Layout/NavigationButton';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { FLOATING_SHADOW } from './styles';

interface MapToolbarProps extends PropsWithChildren {
  layerName: string;
  onOpenLayers: () => void;
  onRecenter: () => void;
}

/** The single row of controls at the top of a map. `children` is its MapTitleButton. */
export function MapToolbar({ layerName, children, ...actions }: MapToolbarProps): ReactNode {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <NavigationButton />
      {children}
      <IconButton
        icon="layers-outline"
        label={t('picker.openLabel', { name: layerName })}
        onPress={actions.onOpenLayers}
        style={styles.layerButton}
      />
      <IconButton
        icon="navigate-outline"
        label={t('recenter')}
        onPress={actions.onRecenter}
        style={FLOATING_SHADOW}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  layerButton: { marginLeft: 'auto', ...FLOATING_SHADOW },
}));
