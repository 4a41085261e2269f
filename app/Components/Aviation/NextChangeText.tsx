import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import type { AviationReport } from '@Types/aviation';
import { type TimeFormatter, formatTafChange } from '@Utils/Aviation/conditionsFormat';
import { findNextChange } from '@Utils/Aviation/tafChanges';
import { buildTafTimeline } from '@Utils/Aviation/tafTimeline';

import { AppText } from '../AppText';

/** The title of a timeline: the TAF's next change in a sentence. */
export function NextChangeText({ taf }: { taf: AviationReport }): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const formatLabeledTime: TimeFormatter = (time) =>
    t('deviceTime', { time: formatDeviceTime(time) });
  const timeline = buildTafTimeline(taf, now);
  const change =
    timeline && findNextChange(taf, { start: Math.max(timeline.start, now), end: timeline.end });
  return (
    <AppText variant="label">
      {change ? formatTafChange(change, formatLabeledTime) : t('taf.title')}
    </AppText>
  );
}
