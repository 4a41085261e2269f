import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { useLimitEvaluator } from '@Hooks/Aviation/usePersonalLimits';
import type { Airfield, AviationReport, FlightCategory } from '@Types/aviation';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { formatQualifier, listConditionLines } from '@Utils/Aviation/conditionsFormat';
import { formatCategory } from '@Utils/Aviation/flightCategory';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import { listPeriodsAt } from '@Utils/Aviation/tafChanges';
import { isPrevailing } from '@Utils/Aviation/tafTimeline';
import { capitalizeText, joinDetails } from '@Utils/text';

interface ReadoutSection {
  title: string;
  category: FlightCategory;
  lines: string[];
  cautions: string[];
}

export interface Readout {
  /** The prevailing conditions, titled with the time, then each change that can apply. */
  sections: ReadoutSection[];
  /** Read by screen readers. */
  summary: string;
}

export function useTafReadout(taf: AviationReport, airfield: Airfield, time: number): Readout {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const evaluateLimits = useLimitEvaluator(airfield);
  const deviceTime =
    time === now ? t('taf.now') : t('deviceTime', { time: formatDeviceTime(time) });
  const timeTitle = joinDetails([deviceTime, formatZuluTime(time)]);
  const periods = listPeriodsAt(taf, time);
  const sections = periods.map((period) => ({
    title: capitalizeText(formatQualifier(period, time) ?? timeTitle),
    category: period.category,
    lines: listConditionLines(period, airfield),
    cautions: listLimitMessages(evaluateLimits(period, { start: time, end: time })),
  }));
  if (!periods.some(isPrevailing)) {
    const lines = [t('taf.notCovered')];
    sections.unshift({ title: timeTitle, category: 'Unknown', lines, cautions: [] });
  }
  const sentences = sections.flatMap(({ title, category, lines, cautions }) => [
    title,
    formatCategory(category),
    ...lines,
    ...cautions,
  ]);
  return { sections, summary: sentences.join('. ') };
}
