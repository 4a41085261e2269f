import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import type { AviationReport } from '@Types/aviation';
import { formatTafChange, type TimeFormatter } from '@Utils/Aviation/conditionsFormat';
import { findNextChange, type TafChange } from '@Utils/Aviation/tafChanges';
import { buildTafTimeline, isTafComplete } from '@Utils/Aviation/tafTimeline';

import { AppText } from '../AppText';

/** Returns no VFR statement for a partly decoded TAF, whose undecoded part can be worse. */
function findReportableChange(taf: AviationReport, now: number): TafChange | undefined {
  const timeline = buildTafTimeline(taf, now);
  if (!timeline) return undefined;
  const change = findNextChange(taf, { start: Math.max(timeline.start, now), end: timeline.end });
  const isVfr = 'category' in change && change.category === 'VFR';
  return isVfr && !isTafComplete(taf) ? undefined : change;
}

/** The title of a timeline: the TAF's next change in a sentence. */
export function NextChangeText({ taf }: { taf: AviationReport }): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const formatLabeledTime: TimeFormatter = (time) =>
    t('deviceTime', { time: formatDeviceTime(time) });
  const change = findReportableChange(taf, now);

  return (
    <AppText variant="label">
      {change ? formatTafChange(change, formatLabeledTime) : t('taf.forecast')}
    </AppText>
  );
}
