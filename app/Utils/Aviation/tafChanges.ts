import type { AviationReport, FlightCategory, ReportWind, TafPeriod } from '@Types/aviation';

import { findWorstHazard, type HazardCode, listPeriodHazards } from './aviationHazards';
import { findWorstCategory } from './flightCategory';
import { createPeriodSegments, isPrevailing, type TimeRange } from './tafTimeline';

const MIN_WIND_CHANGE_KT = 10;

interface ForecastState {
  category: FlightCategory;
  hazardCode: HazardCode | undefined;
}

export type TafChange = { time: number } & (
  | ({ type: 'prevailing' | 'temporaryStart' | 'temporaryEnd' | 'none' } & ForecastState)
  | { type: 'wind' | 'temporaryWind'; wind: ReportWind | null }
);

/** Returns the prevailing periods at `time`, then the temporary ones. */
export function listPeriodsAt(taf: AviationReport, time: number): TafPeriod[] {
  const periods = taf.periods.filter((period) =>
    createPeriodSegments(taf, period).some(({ start, end }) => start <= time && time < end),
  );
  return [...periods.filter(isPrevailing), ...periods.filter((period) => !isPrevailing(period))];
}

/** Returns the times strictly inside `range` at which a period starts or ends, in order. */
export function listChangeTimes(taf: AviationReport, range: TimeRange): number[] {
  const times = taf.periods
    .flatMap((period) => createPeriodSegments(taf, period))
    .flatMap(({ start, end }) => [start, end])
    .filter((time) => time > range.start && time < range.end);
  return [...new Set(times)].sort((first, second) => first - second);
}

function summarizePeriods(taf: AviationReport, periods: TafPeriod[]): ForecastState {
  return {
    category: findWorstCategory(periods.map(({ category }) => category)) ?? 'Unknown',
    hazardCode: findWorstHazard(periods.flatMap((period) => listPeriodHazards(taf, period))),
  };
}

function isSameState(first: ForecastState, second: ForecastState): boolean {
  return first.category === second.category && first.hazardCode === second.hazardCode;
}

const getPeakKt = (period?: TafPeriod): number =>
  period?.wind?.gustKt ?? period?.wind?.speedKt ?? 0;

function findWindChange(taf: AviationReport, range: TimeRange): TafChange | undefined {
  const findPeakWindPeriod = (time: number): TafPeriod | undefined =>
    listPeriodsAt(taf, time).sort((first, second) => getPeakKt(second) - getPeakKt(first))[0];
  const initialKt = getPeakKt(listPeriodsAt(taf, range.start)[0]);

  // A temporary period can already apply at the start.
  for (const time of [range.start, ...listChangeTimes(taf, range)]) {
    const period = findPeakWindPeriod(time);
    if (period && Math.abs(getPeakKt(period) - initialKt) >= MIN_WIND_CHANGE_KT) {
      return { type: isPrevailing(period) ? 'wind' : 'temporaryWind', time, wind: period.wind };
    }
  }
  return undefined;
}

/** Returns the first change of category or hazard in `range`, or else the first large wind change. */
export function findNextChange(taf: AviationReport, range: TimeRange): TafChange {
  const getPrevailingState = (time: number): ForecastState =>
    summarizePeriods(taf, listPeriodsAt(taf, time).filter(isPrevailing));
  const getWorstState = (time: number): ForecastState =>
    summarizePeriods(taf, listPeriodsAt(taf, time));
  const initialPrevailing = getPrevailingState(range.start);
  const initialWorst = getWorstState(range.start);

  for (const time of listChangeTimes(taf, range)) {
    const prevailing = getPrevailingState(time);
    const worst = getWorstState(time);
    const hasPrevailingChange = !isSameState(prevailing, initialPrevailing);
    if (!hasPrevailingChange && isSameState(worst, initialWorst)) continue;
    if (!isSameState(worst, prevailing)) return { type: 'temporaryStart', time, ...worst };
    return hasPrevailingChange
      ? { type: 'prevailing', time, ...prevailing }
      : { type: 'temporaryEnd', time, ...initialWorst };
  }
  return findWindChange(taf, range) ?? { type: 'none', time: range.end, ...initialWorst };
}
