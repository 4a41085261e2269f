import { HUES } from '@Constants/colors';
import type { Units } from '@Constants/units';
import { getTemperatureColor } from '@Constants/weatherColors';
import { i18n } from '@Locales/i18n';
import type { AirQuality, ChartViewName, HourlyPoint } from '@Types/forecast';
import {
  AIR_QUALITY_BOUNDS,
  classifyAirQuality,
  findAirQualityHour,
} from '@Utils/Forecast/airQuality';
import { formatUvLevel } from '@Utils/Forecast/uvIndex';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { joinDetails } from '@Utils/text';
import { formatNumber, formatPercent, formatTemperature, formatWind } from '@Utils/unitFormat';
import { convertTemperature, convertWindSpeed } from '@Utils/units';

type Extent = [min: number, max: number];

/** Values are in the units of the API. */
export interface ChartView {
  name: ChartViewName;
  getValue: (hour: HourlyPoint) => number | null;
  getDashedValue?: (hour: HourlyPoint) => number | null;
  /** The line that has value labels. The default is that of `getValue`. */
  getLabeledValue?: (hour: HourlyPoint) => number | null;
  /** Returns the range of the axis for the extent of both lines. */
  getDomain: (extent: Extent) => Extent;
  getColor: (value: number) => string;
  /** Converts linearly to the user's units. */
  convertValue?: (value: number, units: Units) => number;
  suffix?: string;
  /** The part of the tooltip that is particular to this view. */
  describeHour: (hour: HourlyPoint, units: Units) => string | null;
  hasPrecipitationBars?: boolean;
}

// Minimum spans keep a small variation from filling the chart.
const MIN_TEMPERATURE_SPAN_C = 5;
const MIN_WIND_SPAN_KT = 15;
const MIN_UV_SPAN = 8;
/** Leaves room for the label of the peak. */
const HEADROOM = 1.2;

const PERCENT_AXIS = { getDomain: (): Extent => [0, 100], suffix: '%' };

export const CHART_VIEWS: Record<Exclude<ChartViewName, 'airQuality'>, ChartView> = {
  temperature: {
    name: 'temperature',
    getValue: (hour) => hour.tempC,
    getDashedValue: (hour) => hour.feelsLikeC,
    getDomain: ([minC, maxC]) => {
      const spanC = Math.max(maxC - minC, MIN_TEMPERATURE_SPAN_C);
      const middleC = (minC + maxC) / 2;
      // The larger margin keeps the lines above the precipitation bars.
      return [middleC - 0.85 * spanC, middleC + 0.75 * spanC];
    },
    getColor: getTemperatureColor,
    convertValue: (tempC, units) => convertTemperature(tempC, units.temp),
    suffix: '°',
    describeHour: ({ feelsLikeC }, units) =>
      feelsLikeC === null
        ? null
        : i18n.t('weather:feelsLike', { temperature: formatTemperature(feelsLikeC, units) }),
    hasPrecipitationBars: true,
  },
  precipitation: {
    ...PERCENT_AXIS,
    name: 'precipitation',
    getValue: (hour) => hour.precipProbPct,
    getColor: () => HUES.indigo.fill,
    describeHour: (hour) => formatCondition(hour.weatherCode),
    hasPrecipitationBars: true,
  },
  wind: {
    name: 'wind',
    getValue: (hour) => hour.windKt,
    getDashedValue: (hour) => hour.gustKt,
    getLabeledValue: (hour) => hour.gustKt,
    getDomain: ([, maxKt]) => [0, Math.max(MIN_WIND_SPAN_KT, maxKt * HEADROOM)],
    getColor: () => HUES.teal.fill,
    convertValue: (speedKt, units) => convertWindSpeed(speedKt, units.wind),
    describeHour: (hour, units) => i18n.t('weather:windValue', { wind: formatWind(hour, units) }),
  },
  humidity: {
    ...PERCENT_AXIS,
    name: 'humidity',
    getValue: (hour) => hour.humidityPct,
    getColor: () => HUES.blue.fill,
    describeHour: (hour) =>
      i18n.t('weather:humidityValue', { percent: formatPercent(hour.humidityPct) }),
  },
  uv: {
    name: 'uv',
    getValue: (hour) => hour.uvIndex,
    getDomain: ([, maxIndex]) => [0, Math.max(MIN_UV_SPAN, maxIndex * HEADROOM)],
    getColor: () => HUES.orange.fill,
    describeHour: ({ uvIndex }) =>
      uvIndex === null
        ? null
        : joinDetails([
            i18n.t('forecast:chart.tooltip.uv', { index: formatNumber(uvIndex) }),
            formatUvLevel(uvIndex),
          ]),
  },
  cloud: {
    ...PERCENT_AXIS,
    name: 'cloud',
    getValue: (hour) => hour.cloudPct,
    getColor: () => HUES.gray.fill,
    describeHour: (hour) => formatCondition(hour.weatherCode),
  },
};

/** Has no axis, so the line can use the whole height. */
export const COMPACT_TEMPERATURE_VIEW: ChartView = {
  ...CHART_VIEWS.temperature,
  getDashedValue: undefined,
  getDomain: ([minC, maxC]) => [maxC - 1.7 * Math.max(maxC - minC, MIN_TEMPERATURE_SPAN_C), maxC],
};

export function createAirQualityView(airQuality: AirQuality | undefined): ChartView {
  const [, secondBound = 0] = AIR_QUALITY_BOUNDS[airQuality?.scale ?? 'us'] ?? [];
  const getIndex = (hour: HourlyPoint): number | null =>
    (airQuality && findAirQualityHour(airQuality, Date.parse(hour.time))?.index) ?? null;
  const getCategory = (index: number): ReturnType<typeof classifyAirQuality> =>
    airQuality ? classifyAirQuality(index, airQuality.scale) : null;
  return {
    name: 'airQuality',
    getValue: getIndex,
    getDomain: ([, maxIndex]) => [0, Math.max(secondBound, maxIndex * HEADROOM)],
    getColor: (index) => HUES[getCategory(index)?.hue ?? 'gray'].fill,
    describeHour: (hour) => {
      const index = getIndex(hour);
      if (index === null) return null;
      return joinDetails([
        i18n.t('forecast:chart.tooltip.airQuality', { index }),
        getCategory(index)?.name,
      ]);
    },
  };
}

export function formatViewValue(view: ChartView, value: number, units: Units): string {
  return formatNumber(view.convertValue?.(value, units) ?? value) + (view.suffix ?? '');
}
