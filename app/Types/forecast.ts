import type { ApiSchemas } from './api';

export type Forecast = ApiSchemas['Forecast'];
export type CurrentObs = ApiSchemas['CurrentObs'];
export type HourlyPoint = ApiSchemas['HourlyPoint'];
export type DailyPoint = ApiSchemas['DailyPoint'];
export type AirQuality = ApiSchemas['AirQuality'];
export type AirQualityPoint = ApiSchemas['AirQualityPoint'];

export type ChartViewName =
  'temperature' | 'precipitation' | 'wind' | 'humidity' | 'uv' | 'airQuality' | 'cloud';
