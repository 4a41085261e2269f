import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAiNotConfigured } from '@Api/Learning/aiRequest';
import type { QueryResult } from '@Api/useServerQuery';
import { TextLink } from '@Components/Controls/TextLink';
import { Notice } from '@Components/Notice';
import { Skeleton } from '@Components/States/Skeleton';
import type { ApiSchemas } from '@Types/api';
import { formatFailure } from '@Utils/requestFailure';

interface ProviderNoticeProps {
  query: QueryResult<ApiSchemas['AiProvider']>;
}

/** App Store guideline 5.1.2(i) requires this disclosure before any text is sent. */
export function ProviderNotice({ query }: ProviderNoticeProps): ReactNode {
  const { t } = useTranslation(['askAi', 'about', 'common']);
  const navigation = useNavigation();

  if (query.data) {
    const message = t('privacy', { provider: query.data.name });
    return (
      <Notice hue="indigo" icon="lock-closed-outline" message={message}>
        <TextLink label={t('about:privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </Notice>
    );
  }
  if (!query.failure) return <Skeleton heights={[140]} />;

  const message = isAiNotConfigured(query.error)
    ? t('failures.notConfigured')
    : formatFailure(query, t('failures.offline'));
  return (
    <Notice icon="cloud-offline-outline" message={message}>
      <TextLink label={t('common:actions.retry')} onPress={query.refetch} />
    </Notice>
  );
}
