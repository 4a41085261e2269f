import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Layout/Card';
import { Divider } from '@Components/Layout/Divider';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Notice } from '@Components/Notice';

import type { VisibleAiResult } from '../hooks/useAskAi';

export function AiResultView({ result }: { result: VisibleAiResult }): ReactNode {
  const { t } = useTranslation('askAi');
  if (result.status !== 'answered') {
    return (
      <Notice
        isActionResult
        icon="cloud-offline-outline"
        message={t(`failures.${result.status}`)}
      />
    );
  }
  return (
    <Card>
      <WrapRow variant="chips">
        <Badge variant="tinted" hue="orange" icon="sparkles" label={t('unverified')} />
      </WrapRow>
      <AppText selectable aria-live="polite">
        {result.answer}
      </AppText>
      {result.isTruncated && (
        <AppText variant="captionStrong" color="orange">
          {t('truncated')}
        </AppText>
      )}
      <Divider />
      <AppText variant="caption" color="textSecondary">
        {t('notOperational')}
      </AppText>
    </Card>
  );
}
