import { MINUTE_MS } from '@Constants/durations';
import type { Forecast } from '@Types/forecast';
import type { MinutePoint, ModelReason, NextHour, Nowcast } from '@Types/nowcast';
import type { Coordinates } from '@Types/place';

import { buildModelMinutes, buildRadarMinutes, selectPart } from './minuteSeries';
import { findWetPeriods, getOverallType, isKnown } from './wetPeriods';

const MAX_ANALYSIS_AGE_MS = 15 * MINUTE_MS;

interface NextHourInputs {
  nowcast: Nowcast | undefined;
  /** Must be fresh. */
  forecast: Forecast | undefined;
  position: Coordinates;
  now: number;
}

export function isAnalysisCurrent(analysisTime: string, now: number): boolean {
  return Math.abs(now - Date.parse(analysisTime)) <= MAX_ANALYSIS_AGE_MS;
}

/** Radar cannot distinguish freezing rain from rain. */
function applyFreezingType(minute: MinutePoint, modelMinute: MinutePoint | undefined): MinutePoint {
  const isFreezing = modelMinute?.precipType === 'freezing' && minute.precipType !== 'snow';
  return isFreezing ? { ...minute, precipType: 'freezing' } : minute;
}

/** Uses the radar's forecast for `position` where it is reliable, and otherwise the model's. */
export function buildNextHour({ nowcast, forecast, position, now }: NextHourInputs): NextHour {
  const modelMinutes = buildModelMinutes(forecast, now);
  const buildFallback = (reason: ModelReason): NextHour => ({
    source: 'model',
    reason,
    minutes: modelMinutes,
  });
  if (!nowcast) return buildFallback('unavailable');
  const { analysisTime, stepMinutes } = nowcast;
  const part = selectPart(nowcast, position);
  if (!analysisTime || !part || part.ratesMmPerHour[0] === null) return buildFallback('noCoverage');
  if (!isAnalysisCurrent(analysisTime, now)) return buildFallback('delayed');

  const minutes = buildRadarMinutes(part, { analysisTime, stepMinutes }, now).map((minute, index) =>
    applyFreezingType(minute, modelMinutes[index]),
  );
  if (findWetPeriods(minutes).length === 0) {
    if (!minutes.every(isKnown)) return buildFallback('shortRange');
    // Freezing drizzle usually forms below the radar beam.
    if (getOverallType(modelMinutes) === 'freezing') return buildFallback('freezing');
  }
  return { source: 'radar', analysisTime, minutes };
}
