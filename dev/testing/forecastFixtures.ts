import { DAY_MS, HOUR_MS } from '@Constants/durations';
import type { AirQuality, DailyPoint, Forecast, HourlyPoint } from '@Types/forecast';

/** Midnight in Kansas City before TEST_TIME. */
const START_TIME = Date.parse('2027-05-14T05:00:00Z');

export function buildHour(hourIndex: number, overrides: Partial<HourlyPoint> = {}): HourlyPoint {
  return {
    time: new Date(START_TIME + hourIndex * HOUR_MS).toISOString(),
    tempC: 20,
    precipMm: 0,
    snowfallCm: 0,
    precipType: 'none',
    precipProbPct: 0,
    cloudPct: 10,
    windKt: 5,
    windDirDeg: 180,
    gustKt: 10,
    weatherCode: 0,
    isDay: hourIndex % 24 >= 6 && hourIndex % 24 < 20,
    feelsLikeC: overrides.tempC ?? 20,
    humidityPct: 50,
    uvIndex: 0,
    ...overrides,
  };
}

export function buildDay(dayIndex: number, overrides: Partial<DailyPoint> = {}): DailyPoint {
  const midnight = START_TIME + dayIndex * DAY_MS;
  return {
    date: new Date(midnight).toISOString().slice(0, 10),
    minC: 15,
    maxC: 30,
    precipProbPct: 0,
    precipMm: 0,
    snowfallCm: 0,
    uvIndexMax: 8,
    weatherCode: 0,
    daylight: 'normal',
    sunrise: new Date(midnight + 6 * HOUR_MS).toISOString(),
    sunset: new Date(midnight + 20 * HOUR_MS).toISOString(),
    ...overrides,
  };
}

/** Ten dry days in Kansas City, fetched at the current time. */
export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  const fetchedAt = new Date().toISOString();
  return {
    source: 'Open-Meteo',
    fetchedAt,
    timeZone: 'America/Chicago',
    utcOffsetSeconds: -18_000,
    elevationM: 300,
    current: {
      time: fetchedAt,
      source: 'Open-Meteo',
      tempC: 29,
      feelsLikeC: 31.7,
      dewPointC: 21.7,
      humidityPct: 65,
      windKt: 12,
      windDirDeg: 220,
      gustKt: 21,
      pressureHpa: 1008,
      visibilityM: 16_100,
      uvIndex: 6.4,
      cloudPct: 55,
      weatherCode: 2,
      isDay: true,
      yesterdayTempC: 25.5,
      pressureChangeHpa: -2,
    },
    hourly: Array.from({ length: 240 }, (_, index) => buildHour(index)),
    daily: Array.from({ length: 10 }, (_, index) => buildDay(index)),
    quarterHourly: [],
    pressureSeries: [],
    yesterdayLastRainTime: null,
    ...overrides,
  };
}

/** Five days with a constant `index`, fetched at the current time. */
export function buildAirQuality(
  index: number | null = 42,
  overrides: Partial<AirQuality> = {},
): AirQuality {
  const fetchedAt = new Date().toISOString();
  const values = { index, leadingPollutant: 'pm2_5' } as const;
  return {
    source: 'Copernicus CAMS and Open-Meteo',
    fetchedAt,
    scale: 'us',
    current: { time: fetchedAt, ...values },
    hourly: Array.from({ length: 120 }, (_, hourIndex) => ({
      time: buildHour(hourIndex).time,
      ...values,
    })),
    ...overrides,
  };
}
