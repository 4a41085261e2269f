import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsDrawerStyle } from '@Hooks/Navigation/useDestinations';
import { useIsTabScreen } from '@Hooks/useBottomInset';

export function DashboardActions(): ReactNode {
  const { t } = useTranslation(['dashboard', 'settings']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const hasNavigationButton = useIsDrawerStyle() || !isTabScreen;
  return (
    <View style={styles.actions}>
      <IconButton
        variant="sky"
        icon="options-outline"
        label={t('editor.title')}
        onPress={() => navigation.navigate('DashboardEditor')}
      />
      {/* A third button would truncate the place name on a small phone. */}
      {!hasNavigationButton && (
        <IconButton
          variant="sky"
          icon="settings-outline"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
}));
