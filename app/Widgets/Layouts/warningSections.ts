import { i18n } from '@Locales/i18n';
import type { WidgetWarning } from '@Types/widget';
import { formatDayAndTime } from '@Utils/timeFormat';
import { getDeviceTimeZone } from '@Utils/timeZones';

import { HOUR_COLUMNS_HEIGHT, SPACER } from './arrangeSections';
import { buildDayRows, buildHourColumns } from './forecastSections';
import { createTitleRow, createUpdateText } from './headerSections';
import { compactNodes, createColumn, createRow, createText } from './nodes';
import type { LayoutContext, Section } from './section';
import { summarizeUpdate, type WeatherSummary } from './weatherSummary';

const WIDE_HEADER_HEIGHT = 60;
const ACCESSORY_GAP = createColumn([], { width: 4 });

type WarningContext = Omit<LayoutContext, 'forecast' | 'weather' | 'update'>;

function formatPeriod(warning: WidgetWarning, { content, now, units }: WarningContext): string {
  const timeZone = content.forecast?.timeZone ?? getDeviceTimeZone();
  const time = formatDayAndTime(warning.expires, now, { timeZone, hourCycle: units.time });
  return i18n.t(warning.hasEndTime ? 'widgets:warning.period' : 'widgets:warning.openPeriod', {
    time,
  });
}

/** A warning needs no forecast. A wide widget keeps its hours or days below the warning. */
export function arrangeWarningSections(
  warning: WidgetWarning,
  weather: WeatherSummary | null,
  context: WarningContext,
): Section[] {
  const { content, isWide } = context;
  const { forecast } = content;
  const update = forecast && summarizeUpdate(forecast, content, context);
  const period = formatPeriod(warning, context);
  const periodText = createText(period, { maxLineCount: isWide ? 1 : 2 });
  const titleText = createText(warning.title, {
    weight: 'semibold',
    fontSize: 15,
    maxLineCount: isWide ? 1 : 3,
  });
  const temperature =
    weather && createText(weather.temperature, { fontSize: 13, weight: 'semibold' });
  const updateText = update && createUpdateText(update);
  const header = {
    rows: compactNodes([
      isWide
        ? createTitleRow(content, updateText, ACCESSORY_GAP, temperature)
        : createTitleRow(content, temperature),
      createRow([createColumn([titleText, periodText], { isFlexible: true })], {
        isFlexible: !isWide,
      }),
      !isWide && updateText,
    ]),
    phrases: [content.title, warning.title, period, weather?.temperature, update?.text].filter(
      (phrase) => phrase !== undefined,
    ),
  };
  if (!isWide || !forecast || !weather || !update) return [header];

  const fullContext = { ...context, forecast, weather, update };
  const bodyHeight = context.height - WIDE_HEADER_HEIGHT;
  if (content.kind === 'daily') return [header, buildDayRows(fullContext, bodyHeight)];
  const dayRows = buildDayRows(fullContext, Math.max(bodyHeight - HOUR_COLUMNS_HEIGHT, 0));
  return [header, SPACER, buildHourColumns(fullContext), dayRows];
}
