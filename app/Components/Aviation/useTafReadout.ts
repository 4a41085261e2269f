import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useLocalTimeFormatter } from '@Hooks/Aviation/useLocalTimeFormatter';
import { useLimitCheck } from '@Hooks/Aviation/usePersonalLimits';
import type { Airfield, AviationReport, FlightCategory, LimitName } from '@Types/aviation';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';
import {
  formatExceededLimits,
  formatQualifier,
  listConditionLines,
} from '@Utils/Aviation/conditionsFormat';
import { formatCategory } from '@Utils/Aviation/flightCategory';
import { listPeriodsAt } from '@Utils/Aviation/tafChanges';
import { isPrevailing } from '@Utils/Aviation/tafTimeline';
import { capitalizeText, joinDetails } from '@Utils/text';

interface ReadoutSection {
  title: string;
  category: FlightCategory;
  lines: string[];
  exceededNames: LimitName[];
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
  const formatLocalTime = useLocalTimeFormatter();
  const checkLimits = useLimitCheck(airfield);
  const localTime = time === now ? t('now') : t('taf.deviceTime', { time: formatLocalTime(time) });
  const timeTitle = joinDetails([localTime, formatZuluTime(time)]);
  const periods = listPeriodsAt(taf, time);
  const sections = periods.map((period) => ({
    title: capitalizeText(formatQualifier(period, time) ?? timeTitle),
    category: period.category,
    lines: listConditionLines(period, airfield),
    exceededNames: checkLimits(period, { start: time, end: time }),
  }));
  if (!periods.some(isPrevailing)) {
    const lines = [t('taf.notCovered')];
    sections.unshift({ title: timeTitle, category: 'Unknown', lines, exceededNames: [] });
  }
  const sentences = sections.flatMap(({ title, category, lines, exceededNames }) => [
    title,
    formatCategory(category),
    ...lines,
    ...(exceededNames.length > 0 ? [formatExceededLimits(exceededNames)] : []),
  ]);
  return { sections, summary: sentences.join('. ') };
}
