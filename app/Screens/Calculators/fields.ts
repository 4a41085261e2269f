import { HPA_PER_INHG } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import { type ParsedInput, parseNumberInput } from '@Utils/numberInput';

export const EMPTY_FIELD_TEXTS = {
  runwayHeading: '',
  windDirection: '',
  windSpeed: '',
  gust: '',
  elevation: '',
  altimeter: '',
  temperature: '',
  dewPoint: '',
};

export type FieldTexts = typeof EMPTY_FIELD_TEXTS;
export type FieldName = keyof FieldTexts;

const DIRECTION_RULE = { min: 0, max: 360 };
const SPEED_RULE = { min: 0, max: 200 };
const TEMPERATURE_RULE = { min: -90, max: 60 };
const ELEVATION_RULE = { min: -1500, max: 20_000, isWhole: true };

/** The ranges do not overlap, so a value identifies its form. */
const ALTIMETER_FORMS = [
  { unit: 'inHg', unitsPerInHg: 1, min: 25, max: 33 },
  { unit: 'inHg', unitsPerInHg: 100, min: 2500, max: 3300 },
  { unit: 'hPa', unitsPerInHg: HPA_PER_INHG, min: 850, max: 1100, isWhole: true },
] as const;

export function getAltimeterUnit(text: string): 'inHg' | 'hPa' {
  return ALTIMETER_FORMS.find((form) => parseNumberInput(text, form).value)?.unit ?? 'inHg';
}

/** Returns inches of mercury. */
function parseAltimeter(text: string): ParsedInput {
  for (const form of ALTIMETER_FORMS) {
    const { value, errorMessage } = parseNumberInput(text, form);
    if (!errorMessage) return { value: value && value / form.unitsPerInHg };
  }
  return { errorMessage: i18n.t('calculators:errors.altimeter') };
}

/** "19" can mean runway 19 or a heading of 019°. */
function parseRunwayHeading(text: string): ParsedInput {
  const isRunwayNumber = /^([0-2]?\d|3[0-6])[LCR]?$/i.test(text.trim());
  return isRunwayNumber
    ? { errorMessage: i18n.t('calculators:errors.runwayNumber') }
    : parseNumberInput(text, DIRECTION_RULE);
}

function isLess({ value: first }: ParsedInput, { value: second }: ParsedInput): boolean {
  return first !== undefined && second !== undefined && first < second;
}

export function parseFields(texts: FieldTexts): Record<FieldName, ParsedInput> {
  const windSpeed = parseNumberInput(texts.windSpeed, SPEED_RULE);
  const gust = parseNumberInput(texts.gust, SPEED_RULE);
  const temperature = parseNumberInput(texts.temperature, TEMPERATURE_RULE);
  const dewPoint = parseNumberInput(texts.dewPoint, TEMPERATURE_RULE);
  return {
    runwayHeading: parseRunwayHeading(texts.runwayHeading),
    windDirection: parseNumberInput(texts.windDirection, DIRECTION_RULE),
    windSpeed,
    gust: isLess(gust, windSpeed) ? { errorMessage: i18n.t('calculators:errors.gust') } : gust,
    elevation: parseNumberInput(texts.elevation, ELEVATION_RULE),
    altimeter: parseAltimeter(texts.altimeter),
    temperature,
    dewPoint: isLess(temperature, dewPoint)
      ? { errorMessage: i18n.t('calculators:errors.dewPoint') }
      : dewPoint,
  };
}
