import type { Forecast } from '@Types/forecast';
import type { Nowcast } from '@Types/nowcast';

import { formatTestTime } from './alertFixtures';

const STEP_MINUTES = 2;
const STEP_COUNT = 39;
const ANALYSIS_AGE_MINUTES = 4;

/** `getRate` receives the minutes from the test time. Every part of the cell is the same. */
export function buildNowcast(
  getRate: (minutes: number) => number | null,
  precipType: 'rain' | 'snow' | null = 'rain',
): Nowcast {
  const part = {
    ratesMmPerHour: Array.from({ length: STEP_COUNT }, (_, index) =>
      getRate(index * STEP_MINUTES - ANALYSIS_AGE_MINUTES),
    ),
    precipTypes: precipType && Array.from({ length: STEP_COUNT }, () => precipType),
  };
  return {
    source: 'NOAA MRMS',
    fetchedAt: formatTestTime(-1),
    analysisTime: formatTestTime(-ANALYSIS_AGE_MINUTES),
    isInCoverageArea: true,
    stepMinutes: STEP_MINUTES,
    parts: Array.from({ length: 100 }, () => part),
  };
}

/** The first interval starts at 1:30 PM, 11 minutes before the test time. */
export function buildQuarterHours(amountsMm: (number | null)[]): Forecast['quarterHourly'] {
  return amountsMm.map((precipMm, index) => ({ time: formatTestTime(15 * index - 11), precipMm }));
}
