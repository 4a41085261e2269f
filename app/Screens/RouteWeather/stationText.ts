import { i18n } from '@Locales/i18n';
import type { Conditions, LimitName } from '@Types/aviation';
import {
  formatAltitude,
  formatNauticalMiles,
  formatReportAge,
  formatVisibility,
  formatZuluTime,
} from '@Utils/Aviation/aviationFormat';
import { formatQualifier, listConditionLines } from '@Utils/Aviation/conditionsFormat';
import { getCategoryHue, normalizeCategory } from '@Utils/Aviation/flightCategory';
import { formatLimitMessage, formatLimitValue } from '@Utils/Aviation/limitFormat';
import { getLimitedValue } from '@Utils/Aviation/personalLimits';
import { capitalizeText, joinDetails } from '@Utils/text';

import { computeCeilingMslFt } from './conditionFindings';
import type { ItemText, TextContext } from './itemText';
import type { StationFinding, StationItem } from './stationItem';

/** "800 ft, 600 ft (at times)". A value that an earlier cause has is not repeated. */
function joinValues(
  causes: Conditions[],
  time: number,
  formatValue: (cause: Conditions) => string,
): string {
  const textsByValue = new Map<string, string>();
  for (const cause of causes) {
    const value = formatValue(cause);
    const qualifier = formatQualifier(cause, time);
    if (!textsByValue.has(value))
      textsByValue.set(value, qualifier ? `${value} (${qualifier})` : value);
  }
  return [...textsByValue.values()].join(', ');
}

function formatLimitedValue(name: LimitName, cause: Conditions, { station }: StationItem): string {
  if (name === 'visibility') return formatVisibility(cause.visibility);
  return formatLimitValue(name, Number(getLimitedValue(name, cause, station.runways)));
}

function formatFinding(finding: StationFinding, item: StationItem, context: TextContext): string {
  const { formatDeviceTime } = context;
  switch (finding.type) {
    case 'hazard':
      return joinValues(finding.causes, item.time, () =>
        i18n.t(`aviation:hazards.${finding.code}`),
      );
    case 'category':
      return joinValues(finding.causes, item.time, ({ category }) =>
        normalizeCategory(category) === 'Unknown'
          ? i18n.t('aviation:conditions.categoryUnknown')
          : i18n.t('routeWeather:station.category', { category }),
      );
    case 'limit':
      return i18n.t('routeWeather:station.limit', {
        name: i18n.t(`aviation:limits.names.${finding.name}`),
        values: joinValues(finding.causes, item.time, (cause) =>
          formatLimitedValue(finding.name, cause, item),
        ),
        limit: formatLimitValue(finding.name, finding.limit),
      });
    case 'cruiseCeiling':
      return i18n.t('routeWeather:station.cruiseCeiling', {
        values: joinValues(finding.causes, item.time, (cause) =>
          i18n.t('routeWeather:station.altitudeMsl', {
            altitude: formatAltitude(computeCeilingMslFt(cause, item.station)),
          }),
        ),
      });
    case 'later':
      return i18n.t('routeWeather:station.later', {
        time: formatDeviceTime(finding.time),
        finding: capitalizeText(formatFinding(finding.finding, item, context)),
      });
    case 'tafGap':
      return i18n.t(`routeWeather:station.taf.${finding.gap}`, {
        time: formatDeviceTime(item.station.taf?.validTo ?? item.time),
      });
    case 'uncheckedLimits':
      return formatLimitMessage('unchecked', finding.names);
    case 'darkArrival':
      return i18n.t('routeWeather:station.darkArrival');
  }
}

/** Omits the values that a finding states. */
function listDetails(entry: Conditions, item: StationItem, now: number): string[] {
  const statedNames = item.findings.flatMap((finding) =>
    finding.type === 'limit' && finding.causes.includes(entry) ? finding.name : [],
  );
  const qualifier =
    'raw' in entry
      ? i18n.t('routeWeather:station.observed', { age: formatReportAge(entry.observedAt, now) })
      : formatQualifier(entry, item.time);
  const lines =
    item.role === 'nearby'
      ? [joinDetails(listConditionLines(entry, null, statedNames))]
      : listConditionLines(
          entry,
          { position: item.station, runways: item.station.runways },
          statedNames,
        );
  return lines.map((line, index) =>
    qualifier && index === 0 ? `${capitalizeText(qualifier)}: ${line}` : line,
  );
}

export function describeStation(item: StationItem, context: TextContext): ItemText {
  const { station, role, time, conditions } = item;
  // Beside a forecast, the observation contributes only its findings and category.
  const periods = conditions.filter((entry) => !('raw' in entry));
  const hasForecastCategory = periods.some(({ category }) => category === item.category);
  return {
    title: joinDetails([station.icao, context.formatDeviceTime(time)]),
    subtitle:
      role === 'nearby'
        ? i18n.t('routeWeather:station.offset', { distance: formatNauticalMiles(station.offsetNm) })
        : i18n.t('routeWeather:station.timeZones', { zuluTime: formatZuluTime(time) }),
    hue:
      item.category === 'VFR' && item.findings.length > 0
        ? 'orange'
        : getCategoryHue(item.category),
    findings: item.findings.map((finding) => capitalizeText(formatFinding(finding, item, context))),
    details: (hasForecastCategory ? periods : conditions).flatMap((entry) =>
      listDetails(entry, item, context.now),
    ),
  };
}
