import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Layout/Card';
import { Divider } from '@Components/Layout/Divider';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Notice } from '@Components/Notice';

import type { VisibleAiResult } from '../hooks/useAskAi';
import { AnswerReport } from './AnswerReport';

const SECONDS_PER_HOUR = 3600;

interface AiResultViewProps {
  question: string;
  result: VisibleAiResult;
}

export function AiResultView({ question, result }: AiResultViewProps): ReactNode {
  const { t } = useTranslation('askAi');
  if (result.status === 'sharedLimitReached') {
    const hourCount = Math.ceil((result.retryAfterSeconds ?? 0) / SECONDS_PER_HOUR);
    const retryHint = t('retryHint', { count: hourCount });
    return (
      <Notice isActionResult icon="hourglass-outline" message={t('sharedLimit', { retryHint })} />
    );
  }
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
      <AnswerReport question={question} answer={result.answer} />
    </Card>
  );
}
