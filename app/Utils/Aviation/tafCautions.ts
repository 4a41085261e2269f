import { HOUR_MS } from '@Constants/durations';
import { i18n } from '@Locales/i18n';
import type { AviationReport } from '@Types/aviation';

import { listForecastHazards } from './aviationHazards';
import type { TimeFormatter } from './conditionsFormat';
import { findWorstCategory, isObservationStale, normalizeCategory } from './flightCategory';
import { listPeriodsAt } from './tafChanges';
import { isTafComplete } from './tafTimeline';

/** A routine TAF is issued up to this long before it becomes valid. */
const ROUTINE_LEAD_TIME_MS = HOUR_MS;

function isWorseThanForecast(metar: AviationReport, taf: AviationReport, now: number): boolean {
  const category = normalizeCategory(metar.category);
  if (category === 'Unknown' || isObservationStale(metar.observedAt, now)) return false;
  // The period at the observation's time counts too, because a forecast change can follow it.
  const times = [metar.observedAt ? Date.parse(metar.observedAt) : now, now];
  const periods = times.flatMap((time) => listPeriodsAt(taf, time));
  const forecastCategory = findWorstCategory(periods.map((period) => period.category));
  if (!forecastCategory) return false;
  return findWorstCategory([category, forecastCategory]) !== forecastCategory;
}

/** Returns what the categories on the timeline of `taf` do not show. */
export function listTafCautions(
  { taf, metar }: { taf: AviationReport; metar?: AviationReport | null },
  now: number,
  formatTime: TimeFormatter,
): string[] {
  const messages: string[] = listForecastHazards(taf, now).map(({ code, start, end }) =>
    i18n.t('aviation:taf.hazard', {
      hazard: i18n.t(`aviation:hazards.${code}`),
      start: formatTime(start),
      end: formatTime(end, start),
    }),
  );
  if (metar && isWorseThanForecast(metar, taf, now)) {
    messages.push(i18n.t('aviation:taf.worseThanForecast', { category: metar.category }));
  }
  if (taf.validFrom && Date.parse(taf.validFrom) - now > ROUTINE_LEAD_TIME_MS) {
    messages.push(i18n.t('aviation:taf.notYetValid', { time: formatTime(taf.validFrom) }));
  }
  if (!isTafComplete(taf)) messages.push(i18n.t('aviation:taf.incomplete'));
  return messages;
}
