import { i18n } from '@Locales/i18n';
import type { AviationReport, Conditions, ReportGroup, TafPeriod } from '@Types/aviation';
import { formatCeiling } from '@Utils/Aviation/aviationFormat';
import { capitalizeText } from '@Utils/text';

import { explainCategory, listUndecodedConditions } from './categoryExplanation';

/** In table order. A key that is also a group kind collects the groups of that kind. */
const ROW_KEYS = [
  'location',
  'altitude',
  'aircraft',
  'wind',
  'wind_shear',
  'visibility',
  'runway_visual_range',
  'weather',
  'cloud',
  'ceiling',
  'category',
  'turbulence',
  'icing',
  'temperature',
  'altimeter',
  'runway_state',
  'other',
  'trend',
  'remarks',
  'notDecoded',
] as const;

/** The screen's title and tags already show these. */
const HEADER_KINDS = ['report_type', 'modifier', 'station', 'time', 'validity', 'change'];

type RowKey = (typeof ROW_KEYS)[number];
type DefaultLines = Partial<Record<RowKey, string[]>>;

export interface ReportRow {
  key: RowKey;
  label: string;
  lines: string[];
  groups: ReportGroup[];
}

function getRowKey({ text, section, kind, decodedText, periodIndex }: ReportGroup): RowKey | null {
  if (decodedText === null) return 'notDecoded';
  if (section === 'remarks') return text === 'RMK' ? null : 'remarks';
  if (section === 'trend' && periodIndex === null) return 'trend';
  if (HEADER_KINDS.includes(kind)) return null;
  return ROW_KEYS.find((key) => key === kind) ?? 'other';
}

/** "Visibility 4 statute miles" becomes "4 statute miles" beside the label "Visibility". */
function removeLabel(line: string, label: string): string {
  const prefix = [`${label}: `, `${label} `].find((candidate) => line.startsWith(candidate));
  if (!prefix || line.startsWith(`${label} (`)) return line;
  return capitalizeText(line.slice(prefix.length));
}

/** A row without groups takes its `defaultLines`, and is omitted without any. */
export function buildGroupRows(
  groups: ReportGroup[],
  defaultLines: DefaultLines = {},
): ReportRow[] {
  return ROW_KEYS.map((key) => {
    const label = i18n.t(`report:rows.${key}`);
    const rowGroups = groups.filter((group) => getRowKey(group) === key);
    const groupLines = rowGroups.map((group) => group.decodedText ?? group.text);
    const lines = rowGroups.length > 0 ? groupLines : (defaultLines[key] ?? []);
    return { key, label, groups: rowGroups, lines: lines.map((line) => removeLabel(line, label)) };
  }).filter((row) => row.lines.length > 0);
}

/** An undecoded group can be the element that seems absent. */
function describeAbsence(groups: ReportGroup[], key: 'notReported' | 'noneReported'): string {
  return i18n.t(
    `report:values.${listUndecodedConditions(groups).length > 0 ? 'noneDecoded' : key}`,
  );
}

/** Values that have no group of their own: inherited from an earlier period, or part of CAVOK. */
function describeConditions(conditions: Conditions, groups: ReportGroup[]): DefaultLines {
  function describeElements(elements: ({ description: string } | null)[]): string[] {
    const lines = elements.flatMap((element) => (element ? [element.description] : []));
    return lines.length > 0 ? lines : [describeAbsence(groups, 'notReported')];
  }

  return {
    wind: describeElements([conditions.wind]),
    visibility: describeElements([conditions.visibility]),
    weather: conditions.weather.map(({ description }) => description),
    cloud: describeElements(conditions.cloudLayers),
    ceiling: [formatCeiling(conditions)],
    category: [explainCategory(conditions, groups)],
  };
}

export function buildObservationRows(metar: AviationReport): ReportRow[] {
  return buildGroupRows(metar.groups, {
    ...describeConditions(metar, metar.groups),
    weather: [describeAbsence(metar.groups, 'noneReported')],
    temperature: [i18n.t('report:values.notReported')],
    altimeter: [i18n.t('report:values.notReported')],
  });
}

export function buildPeriodRows(period: TafPeriod, groups: ReportGroup[]): ReportRow[] {
  return buildGroupRows(groups, describeConditions(period, groups));
}
