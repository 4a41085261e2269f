import { MINUTE_MS, MINUTES_PER_HOUR, QUARTER_HOUR_MS } from '@Constants/durations';
import type { Forecast } from '@Types/forecast';
import type { MinutePoint, MinutePrecipType, Nowcast } from '@Types/nowcast';
import type { Coordinates } from '@Types/place';
import { isCurrentHour } from '@Utils/Forecast/forecastSelection';
import { roundToGridPoint } from '@Utils/Geo/grid';
import { clampNumber } from '@Utils/numbers';

const PARTS_PER_SIDE = 10;
const PART_SIZE_DEG = 0.01;

type NowcastPart = Nowcast['parts'][number];

export function selectPart({ parts }: Nowcast, position: Coordinates): NowcastPart | undefined {
  const center = roundToGridPoint(position);
  const getIndex = (offsetDeg: number): number =>
    clampNumber(Math.floor(offsetDeg / PART_SIZE_DEG + PARTS_PER_SIDE / 2), 0, PARTS_PER_SIDE - 1);
  const rowIndex = getIndex(center.lat - position.lat);
  return parts[rowIndex * PARTS_PER_SIDE + getIndex(position.lon - center.lon)];
}

function listMinuteTimes(now: number): number[] {
  const startTime = now - (now % MINUTE_MS);
  return Array.from({ length: MINUTES_PER_HOUR + 1 }, (_, index) => startTime + index * MINUTE_MS);
}

export function buildRadarMinutes(
  part: NowcastPart,
  { analysisTime, stepMinutes }: { analysisTime: string; stepMinutes: number },
  now: number,
): MinutePoint[] {
  return listMinuteTimes(now).map((time) => {
    const step = Math.max(0, (time - Date.parse(analysisTime)) / (stepMinutes * MINUTE_MS));
    const before = part.ratesMmPerHour[Math.floor(step)] ?? null;
    const after = part.ratesMmPerHour[Math.ceil(step)] ?? null;
    const isKnown = before !== null && after !== null;
    // A dry step has no type.
    const typeStep = before ? Math.floor(step) : Math.ceil(step);
    return {
      time: new Date(time).toISOString(),
      rateMmPerHour: isKnown ? before + (after - before) * (step % 1) : null,
      precipType: part.precipTypes?.[typeStep] ?? 'unknown',
    };
  });
}

function getModelPrecipType(hours: Forecast['hourly'], time: number): MinutePrecipType {
  const precipType = hours.find((hour) => isCurrentHour(hour, time))?.precipType;
  return !precipType || precipType === 'none' ? 'unknown' : precipType;
}

export function buildModelMinutes(forecast: Forecast | undefined, now: number): MinutePoint[] {
  return listMinuteTimes(now).map((time) => {
    const quarter = forecast?.quarterHourly.find((candidate) => {
      const elapsedMs = time - Date.parse(candidate.time);
      return elapsedMs >= 0 && elapsedMs < QUARTER_HOUR_MS;
    });
    const amountMm = quarter?.precipMm ?? null;
    return {
      time: new Date(time).toISOString(),
      rateMmPerHour: amountMm === null ? null : 4 * amountMm,
      precipType: getModelPrecipType(forecast?.hourly ?? [], time),
    };
  });
}

/** Rounds up, so that a forecast time is never in the past. */
export function roundToFiveMinutes(time: string): string {
  const stepMs = 5 * MINUTE_MS;
  return new Date(Math.ceil(Date.parse(time) / stepMs) * stepMs).toISOString();
}
