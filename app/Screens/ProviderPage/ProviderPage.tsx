import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { Icon } from '@Components/Icon';
import { Screen, ScreenFrame, ScreenScrollView } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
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
      <Screen title={title}>
        <EmptyState icon="lock-open-outline" hue="orange" message={t('page.insecure')} />
      </Screen>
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
      // At a large text scale the note is omitted for space. `Resources` also renders it.
      footer={
        !isLargeText && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('page.note')}
          </AppText>
        )
      }
    >
      <WrapRow variant="justified" style={styles.addressBar}>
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
      </WrapRow>
      {status === 'failed' ? (
        <ScreenScrollView hasFooter={!isLargeText}>
          <EmptyState icon="cloud-offline-outline" hue="orange" message={t('page.failed')}>
            <Button label={t('common:actions.retry')} onPress={() => setStatus('loading')} />
            <Button variant="secondary" {...browserAction} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <webView.PageView url={url} onLoad={handleLoad} onError={() => setStatus('failed')} />
      )}
    </ScreenFrame>
  );
}
