import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AiReport, type AiReportResult, sendAiReport } from '@Api/Learning/aiReport';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { TextLink } from '@Components/Controls/TextLink';
import { Card } from '@Components/Layout/Card';
import { Notice } from '@Components/Notice';
import { Sheet } from '@Components/Overlays/Sheet';
import { MAX_AI_TEXT_LENGTH } from '@Constants/learningLimits';
import { useSession } from '@Contexts/SessionContext';
import { useIosAnnouncement } from '@Hooks/useIosAnnouncement';
import { truncateText } from '@Utils/text';

const REASONS: AiReport['reason'][] = ['wrong', 'unsafe', 'offensive'];

/** Google Play requires a way to report AI output without leaving the app. */
export function AnswerReport({ question, answer }: Omit<AiReport, 'reason'>): ReactNode {
  const { t } = useTranslation('askAi');
  const { api } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState<AiReport['reason']>('wrong');
  const [status, setStatus] = useState<AiReportResult | 'idle' | 'sending'>('idle');
  const report = { reason, question, answer: truncateText(answer, MAX_AI_TEXT_LENGTH) };
  useIosAnnouncement(status === 'sent' ? t('report.sent') : undefined);

  async function submitReport(): Promise<void> {
    setStatus('sending');
    const result = await sendAiReport(api, report);
    setStatus(result);
    if (result === 'sent') setIsOpen(false);
  }

  return (
    <>
      {status === 'sent' ? (
        <AppText aria-live="polite" variant="captionStrong" color="textSecondary">
          {t('report.sent')}
        </AppText>
      ) : (
        <TextLink label={t('report.title')} onPress={() => setIsOpen(true)} />
      )}
      <Sheet isOpen={isOpen} title={t('report.title')} onClose={() => setIsOpen(false)}>
        <AppText color="textSecondary">{t('report.explanation')}</AppText>
        <SegmentedControl
          label={t('report.reason')}
          options={REASONS}
          value={reason}
          getOptionLabel={(option) => t(`report.reasons.${option}`)}
          onChange={setReason}
        />
        <Card title={t('report.question')}>
          <AppText variant="caption">{report.question}</AppText>
        </Card>
        <Card title={t('report.answer')}>
          <AppText variant="caption">{report.answer}</AppText>
        </Card>
        {(status === 'failed' || status === 'limitReached') && (
          <Notice icon="cloud-offline-outline" message={t(`report.${status}`)} />
        )}
        <Button
          icon="flag-outline"
          label={t('report.send')}
          isBusy={status === 'sending'}
          onPress={submitReport}
        />
      </Sheet>
    </>
  );
}
