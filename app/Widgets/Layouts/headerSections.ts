import type { TextNode, WidgetNode } from '@Types/widget';

import type { WidgetContent } from '../widgetContent';
import { createLocationArrow, createRadarMark, createWeatherIcon } from './graphics';
import { compactNodes, createColumn, createRow, createText } from './nodes';
import type { LayoutContext, Section } from './section';
import type { UpdateSummary } from './weatherSummary';

const MIN_DETAILS_WIDTH = 244;
const FLEXIBLE = { isFlexible: true };
const RIGHT_ALIGNED = { isFlexible: true, alignItems: 'flex-end' } as const;
const EMPHASIZED = { fontSize: 13, weight: 'semibold' } as const;

export function createUpdateText({ text, isStale }: UpdateSummary): TextNode {
  return createText(text, { fontSize: 11, tone: isStale ? 'warning' : 'normal' });
}

export function createTitleRow(
  content: WidgetContent,
  ...accessories: (WidgetNode | null)[]
): WidgetNode {
  if (content.notice) {
    const notice = createText(content.notice, { weight: 'semibold', maxLineCount: 2 });
    return createRow([createColumn([notice], FLEXIBLE)]);
  }
  return createRow([
    content.isFollowingDevice && createLocationArrow(),
    createColumn([createText(content.title, { fontSize: 14, weight: 'semibold' })], FLEXIBLE),
    ...accessories,
  ]);
}

function getHeaderPhrases({ content, weather }: LayoutContext): string[] {
  const { temperature, condition, highAndLow } = weather;
  return [content.notice ?? content.title, `${temperature}, ${condition}`, highAndLow];
}

export function buildUpdateSection(update: UpdateSummary): Section {
  return { rows: [createUpdateText(update)], phrases: [update.text] };
}

export function buildMessageSection(
  content: WidgetContent,
  message: string,
  isWide: boolean,
): Section {
  const text = createText(message, {
    weight: 'semibold',
    fontSize: isWide ? 17 : 13,
    maxLineCount: 3,
  });
  const body = isWide
    ? [createRow([createRadarMark(64), createColumn([text], FLEXIBLE)], { ...FLEXIBLE, gap: 16 })]
    : [createRow([createRadarMark(40)], FLEXIBLE), text];
  return {
    rows: [createTitleRow({ ...content, notice: null }), ...body],
    phrases: [content.title, message],
  };
}

export function buildCurrentSection(context: LayoutContext): Section {
  const { content, weather, width, isWide } = context;
  const fontSize = weather.temperature.length > 3 && !isWide ? 32 : 42;
  const details = width >= MIN_DETAILS_WIDTH ? weather.details : [];
  const mainNodes = [
    createText(weather.temperature, { fontSize, weight: 'light' }),
    createWeatherIcon(weather.weatherCode, weather.isDay, 44),
    createColumn(
      details.map((text) => createText(text, { fontSize: 13 })),
      RIGHT_ALIGNED,
    ),
  ];
  return {
    rows: compactNodes([
      createTitleRow(content),
      createRow(mainNodes, FLEXIBLE),
      createText(weather.condition, EMPHASIZED),
      // In a narrow widget, the notice needs this line.
      (isWide || !content.notice) && createText(weather.highAndLow),
    ]),
    phrases: [...getHeaderPhrases(context), ...details],
  };
}

/** The title and the temperature in one line. */
export function buildCompactHeader(context: LayoutContext): Section {
  const { content, weather, isWide } = context;
  const text = isWide ? `${weather.temperature} ${weather.condition}` : weather.temperature;
  return {
    rows: [createTitleRow(content, createText(text, EMPHASIZED))],
    phrases: getHeaderPhrases(context),
  };
}

/** The current conditions and the update time, for a wide widget. */
export function buildFullHeader(context: LayoutContext): Section {
  const { content, weather, update } = context;
  return {
    rows: [
      createTitleRow(content, createText(weather.condition, EMPHASIZED)),
      createRow([
        createText(weather.temperature, { fontSize: 36, weight: 'light' }),
        createColumn([createText(weather.highAndLow), createUpdateText(update)], RIGHT_ALIGNED),
      ]),
    ],
    phrases: [...getHeaderPhrases(context), update.text],
  };
}
