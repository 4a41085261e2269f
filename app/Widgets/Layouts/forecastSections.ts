import { i18n } from '@Locales/i18n';
import type { DailyPoint, HourlyPoint } from '@Types/forecast';
import type { WidgetNode } from '@Types/widget';
import {
  selectToday,
  selectUpcomingDays,
  selectUpcomingHours,
} from '@Utils/Forecast/forecastSelection';
import { MIN_DISPLAYED_CHANCE_PCT } from '@Utils/Forecast/precipitationFormat';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatHour, formatWeekday } from '@Utils/timeFormat';
import { formatPercent, formatTemperature } from '@Utils/unitFormat';

import { createRangeBar, createWeatherIcon } from './graphics';
import { createColumn, createRow, createText } from './nodes';
import type { LayoutContext, Section } from './section';

const HOUR_COLUMN_WIDTH = 46;
const ROW_HEIGHT = 21;
const ROW_ICON_SIZE = 20;
/** The width of a wide day row without its range bar. */
const DAY_LABELS_WIDTH = 192;
const VALUE_COLUMN = { isFlexible: true, alignItems: 'flex-end' } as const;

interface Item {
  node: WidgetNode;
  phrase: string;
}

function mergeItems(items: Item[]): Section {
  return { rows: items.map(({ node }) => node), phrases: items.map(({ phrase }) => phrase) };
}

/** A column in a wide widget, and a row in a narrow one. */
function buildHour(hour: HourlyPoint, { forecast, units, isWide }: LayoutContext): Item {
  const time = formatHour(hour.time, {
    timeZone: forecast.timeZone,
    hourCycle: units.time,
    isZoneHidden: true,
  });
  const temperature = formatTemperature(hour.tempC, units);
  const timeText = createText(time, { fontSize: isWide ? 11 : 12 });
  const icon = createWeatherIcon(hour.weatherCode, hour.isDay ?? true, isWide ? 28 : ROW_ICON_SIZE);
  const valueText = createText(temperature, { fontSize: 14, weight: 'semibold' });
  const node = isWide
    ? createColumn([timeText, icon, valueText], { isFlexible: true, alignItems: 'center' })
    : createRow(
        [createColumn([timeText], { width: 56 }), icon, createColumn([valueText], VALUE_COLUMN)],
        { isFlexible: true },
      );
  return { node, phrase: `${time}, ${temperature}, ${formatCondition(hour.weatherCode)}` };
}

/** Starts with the next hour, because the header shows the current one. */
function buildHours(context: LayoutContext, count: number): Section {
  const hours = selectUpcomingHours(context.forecast, context.now, Math.floor(count) + 1).slice(1);
  return mergeItems(hours.map((hour) => buildHour(hour, context)));
}

/** For a wide widget. Shows as many hours as fit side by side. */
export function buildHourColumns(context: LayoutContext): Section {
  const { rows: columns, phrases } = buildHours(context, context.width / HOUR_COLUMN_WIDTH);
  return { rows: [createRow(columns, { gap: 0 })], phrases };
}

/** For a narrow widget. Shows as many hours as fit in `height`. */
export function buildHourRows(context: LayoutContext, height: number): Section {
  return buildHours(context, height / ROW_HEIGHT);
}

function buildDay(day: DailyPoint, domainC: [number, number], context: LayoutContext): Item {
  const { forecast, now, units, width, isWide } = context;
  const labels = {
    day: day === selectToday(forecast, now) ? i18n.t('time.today') : formatWeekday(day.date),
    condition: formatCondition(day.weatherCode),
    low: formatTemperature(day.minC, units),
    high: formatTemperature(day.maxC, units),
    chance: formatPercent(day.precipProbPct),
  };
  const isChanceLow = day.precipProbPct !== null && day.precipProbPct < MIN_DISPLAYED_CHANCE_PCT;
  const fontSize = isWide ? 13 : 12;
  const boldStyle = { fontSize, weight: 'semibold' } as const;
  const nodes = [
    createColumn([createText(labels.day, boldStyle)], { width: 40 }),
    createWeatherIcon(day.weatherCode, day.daylight !== 'polar_night', ROW_ICON_SIZE),
    isWide && createColumn([!isChanceLow && createText(labels.chance)], { width: 38 }),
    createColumn([createText(labels.low, { fontSize })], VALUE_COLUMN),
    isWide && createRangeBar(day, domainC, Math.floor(width) - DAY_LABELS_WIDTH),
    createColumn([createText(labels.high, boldStyle)], VALUE_COLUMN),
  ];
  return {
    node: createRow(nodes, { isFlexible: true, gap: isWide ? 6 : 2 }),
    phrase: i18n.t('forecast:daySummary', labels),
  };
}

/** Shows as many days as fit in `height`. */
export function buildDayRows(context: LayoutContext, height: number): Section {
  const { forecast, now } = context;
  const days = selectUpcomingDays(forecast, now, Math.floor(height / ROW_HEIGHT));
  const tempsC = days.flatMap(({ minC, maxC }) => [minC, maxC]).filter((tempC) => tempC !== null);
  const domainC: [number, number] = [Math.min(...tempsC), Math.max(...tempsC)];
  return mergeItems(days.map((day) => buildDay(day, domainC, context)));
}
