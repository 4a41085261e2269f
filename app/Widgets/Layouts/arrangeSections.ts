import { buildDayRows, buildHourColumns, buildHourRows } from './forecastSections';
import {
  buildCompactHeader,
  buildCurrentSection,
  buildFullHeader,
  buildUpdateSection,
} from './headerSections';
import { createRow } from './nodes';
import type { LayoutContext, Section } from './section';

const MIN_TALL_HEIGHT = 200;
const FULL_HEADER_HEIGHT = 68;
/** Includes the spacer. */
export const HOUR_COLUMNS_HEIGHT = 84;
const UPDATE_HEIGHT = 15;
const TITLE_HEIGHT = 19;
const WRAPPED_NOTICE_HEIGHT = 32;

export const SPACER: Section = { rows: [createRow([], { isFlexible: true })], phrases: [] };

/** Chooses the sections of a widget that has weather, by its kind and size. */
export function arrangeSections(context: LayoutContext): Section[] {
  const { content, height, isWide } = context;
  const update = buildUpdateSection(context.update);
  if (content.kind === 'current') return [buildCurrentSection(context), update];

  const isTall = height >= MIN_TALL_HEIGHT;
  const bodyHeight = height - FULL_HEADER_HEIGHT;
  if (isWide && content.kind === 'hourly') {
    const [header, hours] = [buildFullHeader(context), buildHourColumns(context)];
    return isTall
      ? [header, hours, SPACER, buildDayRows(context, bodyHeight - HOUR_COLUMNS_HEIGHT)]
      : [header, SPACER, hours];
  }
  if (isWide && isTall) return [buildFullHeader(context), buildDayRows(context, bodyHeight)];

  const titleHeight = content.notice && !isWide ? WRAPPED_NOTICE_HEIGHT : TITLE_HEIGHT;
  const buildRows = content.kind === 'hourly' ? buildHourRows : buildDayRows;
  return [
    buildCompactHeader(context),
    buildRows(context, height - titleHeight - UPDATE_HEIGHT),
    update,
  ];
}
