import { METERS_PER_MILE, METERS_PER_NAUTICAL_MILE, type Units } from '@Constants/units';
import type { LocalePreferences } from '@Services/SystemService';

const UNITS_BY_SYSTEM = {
  us: { temp: 'F', wind: 'mph', distance: 'mi', pressure: 'inHg' },
  uk: { temp: 'C', wind: 'mph', distance: 'mi', pressure: 'hPa' },
  metric: { temp: 'C', wind: 'kmh', distance: 'km', pressure: 'hPa' },
} as const;

const SYSTEM_TEMPERATURE_UNITS = { celsius: 'C', fahrenheit: 'F' } as const;

const WIND_UNITS_PER_KNOT = {
  kt: 1,
  mph: METERS_PER_NAUTICAL_MILE / METERS_PER_MILE,
  kmh: METERS_PER_NAUTICAL_MILE / 1000,
};

/** Applies defaults to unset units. The precipitation default depends on the temperature unit. */
export function resolveUnits(chosenUnits: Partial<Units>, locale: LocalePreferences): Units {
  const defaults = UNITS_BY_SYSTEM[locale.measurementSystem ?? 'metric'];
  const systemTemp = locale.temperatureUnit && SYSTEM_TEMPERATURE_UNITS[locale.temperatureUnit];
  const temp = chosenUnits.temp ?? systemTemp ?? defaults.temp;
  return {
    temp,
    precipitation: chosenUnits.precipitation ?? (temp === 'F' ? 'in' : 'mm'),
    wind: chosenUnits.wind ?? defaults.wind,
    distance: chosenUnits.distance ?? defaults.distance,
    pressure: chosenUnits.pressure ?? defaults.pressure,
    time: chosenUnits.time ?? (locale.uses24HourClock ? 'h24' : 'h12'),
  };
}

export function convertTemperature(tempC: number, unit: Units['temp']): number {
  return unit === 'F' ? tempC * 1.8 + 32 : tempC;
}

export function convertWindSpeed(speedKt: number, unit: Units['wind']): number {
  return speedKt * WIND_UNITS_PER_KNOT[unit];
}
