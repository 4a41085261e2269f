import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { ScreenFrame } from '@Components/Screen';
import { EmptyState } from '@Components/States/EmptyState';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ScreenProps } from '@Types/navigation';
import { getHttpsHost } from '@Utils/httpsUrl';

import { useStyles } from './styles';

export function ProviderPage({ route }: ScreenProps<'ProviderPage'>): ReactNode {
  const { title, url } = route.params;
  const { t } = useTranslation(['resources', 'common']);
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { system, webView } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [currentUrl, setCurrentUrl] = useState(url);

  if (getHttpsHost(url) === null) {
    return (
      <ScreenFrame title={title}>
        <EmptyState icon="lock-open-outline" hue="orange" message={t('page.insecure')} />
      </ScreenFrame>
    );
  }

  function handleLoad(loadedUrl: string): void {
    setCurrentUrl(loadedUrl);
    // An HTTP error page also finishes loading.
    setStatus((current) => (current === 'failed' ? current : 'loaded'));
  }

  const browserAction = { label: t('page.openInBrowser'), onPress: () => system.openUrl(url) };
  return (
    <ScreenFrame
      title={title}
      headerActions={<IconButton icon="open-outline" {...browserAction} />}
      // In large text the note would crowd out the page. The Resources screen also shows it.
      footer={
        !isLargeText && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('page.note')}
          </AppText>
        )
      }
    >
      <View style={styles.addressBar}>
        <View style={styles.address}>
          {status === 'loading' ? (
            <ActivityIndicator aria-label={t('page.loading')} color={colors.textSecondary} />
          ) : (
            <Icon name="lock-closed" size={14} color="textSecondary" />
          )}
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
            {getHttpsHost(currentUrl)}
          </AppText>
        </View>
        <Badge variant="outlined" hue="gray" label={t('providerContent')} />
      </View>
      {status === 'failed' ? (
        <ScrollView contentContainerStyle={styles.failure}>
          <EmptyState icon="cloud-offline-outline" hue="orange" message={t('page.failed')}>
            <Button label={t('common:actions.retry')} onPress={() => setStatus('loading')} />
            <Button variant="secondary" {...browserAction} />
          </EmptyState>
        </ScrollView>
      ) : (
        <webView.PageView url={url} onLoad={handleLoad} onError={() => setStatus('failed')} />
      )}
    </ScreenFrame>
  );
}
