import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@Components/Controls/Button';
import { EmptyState } from '@Components/States/EmptyState';
import { CONTENT_COLUMN } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useLocalData } from '@Hooks/Settings/useLocalData';

/** Replaces the navigators after a render error, so it cannot use navigation. */
export function Recovery({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { system } = useServices();
  const { clearCache } = useLocalData();

  useEffect(() => system.hideSplashScreen(), [system]);

  // A malformed cached response would otherwise cause the same error on every start.
  function clearCacheAndRetry(): void {
    void clearCache();
    resetErrorBoundary();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="thunderstorm"
          hue="orange"
          message={t('recovery.title')}
          detail={t('recovery.message')}
        >
          <Button label={t('actions.retry')} onPress={resetErrorBoundary} />
          <Button
            variant="secondary"
            label={t('recovery.clearCache')}
            onPress={clearCacheAndRetry}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
}));
