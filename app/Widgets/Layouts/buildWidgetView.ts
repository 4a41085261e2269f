import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@Constants/limits';
import { HIGH_CONTRAST_SKY, SKY_GRADIENTS, type SkyGradient } from '@Constants/weatherColors';
import { WIDGET_WARNING_COLORS } from '@Constants/widgets';
import { i18n } from '@Locales/i18n';
import type { WidgetKind, WidgetNode, WidgetSize, WidgetView, WidgetWarning } from '@Types/widget';
import { getCondition } from '@Utils/Forecast/weatherConditions';
import { clampNumber } from '@Utils/numbers';

import type { WidgetPreferences } from '../storedData';
import type { WidgetContent } from '../widgetContent';
import { applyStormWarnings } from '../widgetWarnings';
import { arrangeSections } from './arrangeSections';
import { buildMessageSection, buildUpdateSection } from './headerSections';
import type { LayoutContext, Section } from './section';
import { arrangeWarningSections } from './warningSections';
import { summarizeUpdate, summarizeWeather, type WeatherSummary } from './weatherSummary';

/** Every layout fits a square of this size. A smaller widget is scaled down. */
const MIN_LAYOUT_SIZE = 156;
const PADDING = 14;
const MIN_WIDE_WIDTH = 220;
const MAX_HOURLY_SCALE = 1.25;
const HOURLY_LAYOUT_WIDTH = 310;

interface ViewOptions extends WidgetPreferences {
  size: WidgetSize;
  now: number;
}

function buildSections(
  content: WidgetContent,
  { weather, warning }: { weather: WeatherSummary | null; warning: WidgetWarning | undefined },
  options: Pick<LayoutContext, 'now' | 'units' | 'width' | 'height'>,
): Section[] {
  const { forecast, notice } = content;
  const isWide = options.width >= MIN_WIDE_WIDTH;
  if (warning) return arrangeWarningSections(warning, weather, { ...options, content, isWide });
  if (!forecast) return [buildMessageSection(content, notice ?? content.emptyMessage, isWide)];

  const update = summarizeUpdate(forecast, content, { ...options, isWide });
  if (!weather) {
    const message = notice ?? i18n.t('widgets:states.expired');
    return [buildMessageSection(content, message, isWide), buildUpdateSection(update)];
  }
  return arrangeSections({ ...options, content, forecast, weather, update, isWide });
}

function getGradient(weather: WeatherSummary | null): SkyGradient {
  if (!weather) return SKY_GRADIENTS.clear.night;
  return SKY_GRADIENTS[getCondition(weather.weatherCode).sky][weather.skyPhase];
}

function getWarningGradient({ isExtreme }: WidgetWarning): SkyGradient {
  const color = WIDGET_WARNING_COLORS[isExtreme ? 'extreme' : 'other'];
  return [color, color];
}

function scaleNode(node: WidgetNode, scale: number): WidgetNode {
  if (node.type === 'text') return { ...node, fontSize: node.fontSize * scale };
  if (node.type === 'svg') {
    return { ...node, width: node.width * scale, height: node.height * scale };
  }
  const children = node.children.map((child) => scaleNode(child, scale));
  return { ...node, children, gap: node.gap * scale, width: node.width && node.width * scale };
}

/** A widget cannot scroll, so its text follows `textScale` only as far as `size` allows. */
function computeScale(kind: WidgetKind, { size, textScale }: ViewOptions): number {
  // The daily layout fills spare height with more rows. The others grow instead.
  const minScale = {
    current: MAX_TEXT_SCALE,
    hourly: clampNumber(size.width / HOURLY_LAYOUT_WIDTH, MIN_TEXT_SCALE, MAX_HOURLY_SCALE),
    daily: MIN_TEXT_SCALE,
  }[kind];
  const fittingScale = Math.min(size.width, size.height) / MIN_LAYOUT_SIZE;
  return Math.min(clampNumber(textScale, minScale, MAX_TEXT_SCALE), fittingScale);
}

export function buildWidgetView(content: WidgetContent, options: ViewOptions): WidgetView {
  const { size, now, units, isHighContrast } = options;
  const scale = computeScale(content.kind, options);
  const forecast = content.forecast && applyStormWarnings(content.forecast, content.warnings, now);
  const weather = forecast && summarizeWeather(forecast, now, units);
  const warning = content.warnings.find(({ expires }) => Date.parse(expires) > now);
  const sky = isHighContrast ? HIGH_CONTRAST_SKY : getGradient(weather);
  const sections = buildSections(
    { ...content, forecast },
    { weather, warning },
    {
      now,
      units,
      width: size.width / scale - 2 * PADDING,
      height: size.height / scale - 2 * PADDING,
    },
  );
  return {
    rows: sections.flatMap(({ rows }) => rows).map((row) => scaleNode(row, scale)),
    padding: PADDING * scale,
    gradient: warning ? getWarningGradient(warning) : sky,
    accessibilityLabel: sections.flatMap(({ phrases }) => phrases).join('. '),
    url: warning ? content.alertsUrl : content.url,
  };
}
