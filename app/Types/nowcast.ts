import type { ApiSchemas } from './api';

export type Nowcast = ApiSchemas['Nowcast'];

export type MinutePrecipType = 'rain' | 'snow' | 'mixed' | 'freezing' | 'unknown';

export type Intensity = 'light' | 'moderate' | 'heavy';

export interface MinutePoint {
  time: string;
  /** Liquid equivalent. Null if the source has no data for this minute. */
  rateMmPerHour: number | null;
  precipType: MinutePrecipType;
}

/** Why the model's 15-minute data replaces the radar. */
export type ModelReason = 'unavailable' | 'delayed' | 'noCoverage' | 'shortRange' | 'freezing';

export type NextHour = {
  /** The current minute and the 60 that follow. */
  minutes: MinutePoint[];
} & ({ source: 'radar'; analysisTime: string } | { source: 'model'; reason: ModelReason });
