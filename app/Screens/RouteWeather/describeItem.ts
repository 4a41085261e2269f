import { i18n } from '@Locales/i18n';
import { getAdvisoryHue, getReportHue } from '@Utils/Aviation/advisories';
import {
  formatAdvisoryAltitudes,
  formatAdvisoryEnd,
  formatAdvisoryName,
  formatSourceGap,
} from '@Utils/Aviation/advisoryFormat';
import {
  formatAltitude,
  formatBearing,
  formatReportAge,
  preventUnitWrap,
} from '@Utils/Aviation/aviationFormat';
import { getExtent } from '@Utils/numbers';
import { capitalizeText, joinDetails } from '@Utils/text';
import { formatAge } from '@Utils/timeFormat';

import type { AdvisoryItem, RouteRange } from './advisoryItems';
import type { ItemText, TextContext } from './itemText';
import type { GapItem, ReportItem, RouteItem, WindItem } from './routeItems';
import { describeStation } from './stationText';

function formatRange({ startNm, endNm }: RouteRange, lengthNm: number): string {
  const [start, end, remaining] = [startNm, endNm, lengthNm - startNm].map(Math.round);
  const isAtEnd = end === Math.round(lengthNm);
  if (start === 0) return i18n.t(`routeWeather:ranges.${isAtEnd ? 'whole' : 'first'}`, { end });
  return i18n.t(`routeWeather:ranges.${isAtEnd ? 'last' : 'middle'}`, { start, end, remaining });
}

function describeAdvisory(
  item: AdvisoryItem,
  { route, now, formatDeviceTime }: TextContext,
): ItemText {
  const { group } = item;
  const ranges = item.ranges.map((range) => formatRange(range, route.distanceNm)).join(', ');
  const summary = joinDetails([
    group[0].description,
    item.isCrossed ? ranges : i18n.t('routeWeather:ranges.beside', { ranges }),
  ]);
  const extent = joinDetails([
    formatAdvisoryAltitudes(group),
    formatAdvisoryEnd(group, now, formatDeviceTime),
  ]);
  return {
    title: formatAdvisoryName(group[0]),
    hue: getAdvisoryHue(group[0]),
    findings: item.findings.map(() => summary),
    details: [
      item.findings.length === 0 ? summary : '',
      capitalizeText(extent),
      item.endsEarlier ? i18n.t('routeWeather:advisoryEndsEarlier') : '',
    ].filter(Boolean),
  };
}

function describeReport({ report, findings }: ReportItem, { now }: TextContext): ItemText {
  const summary = preventUnitWrap(joinDetails(report.conditions)) || report.raw;
  const location = joinDetails([
    report.altitudeFt === null
      ? i18n.t('aviation:pireps.altitudeUnknown')
      : formatAltitude(report.altitudeFt),
    i18n.t('routeWeather:reportLocation', {
      distance: Math.round(report.distanceNm),
      offset: Math.round(report.offsetNm),
    }),
  ]);
  return {
    title: i18n.t(`advisories:map.${report.isUrgent ? 'urgentReportLabel' : 'reportLabel'}`),
    subtitle: formatReportAge(report.observedAt, now),
    hue: getReportHue(report),
    findings: findings.map(() => summary),
    details: findings.length > 0 ? [location] : [summary, location],
  };
}

/** "25" or "25 to 32". */
function formatExtent(values: number[]): string {
  const [min, max] = getExtent(values) ?? [];
  return min === max ? String(min) : i18n.t('routeWeather:winds.range', { min, max });
}

function listWindDetails({ winds, groundSpeedKt, findings }: WindItem): string[] {
  const middleWind = winds[Math.floor(winds.length / 2)];
  if (!middleWind) return [];
  const [freezingLevelFt] = getExtent(winds.map((wind) => wind.freezingLevelFt)) ?? [];
  return [
    joinDetails([
      i18n.t('routeWeather:winds.values', {
        direction: formatBearing(middleWind.directionDeg),
        speeds: formatExtent(winds.map(({ speedKt }) => speedKt)),
        temperatures: formatExtent(winds.map(({ tempC }) => tempC)),
      }),
      !findings.includes('tooStrong') &&
        i18n.t('routeWeather:winds.groundSpeed', { groundSpeedKt }),
    ]),
    freezingLevelFt === undefined
      ? i18n.t('routeWeather:winds.freezingLevelUnknown')
      : i18n.t('routeWeather:winds.freezingLevel', {
          altitude: formatAltitude(Math.max(0, freezingLevelFt)),
        }),
  ];
}

function describeWinds(item: WindItem, { route }: TextContext): ItemText {
  return {
    title: i18n.t('routeWeather:winds.title', { altitude: formatAltitude(route.altitudeFt) }),
    subtitle: i18n.t('routeWeather:winds.model'),
    hue: item.findings.length > 0 ? 'orange' : 'gray',
    findings: item.findings.map((finding) => i18n.t(`routeWeather:winds.${finding}`)),
    details: listWindDetails(item),
  };
}

function describeGaps(
  { findings }: GapItem,
  { route, now, formatDeviceTime }: TextContext,
): ItemText {
  const values = {
    age: formatAge(route.fetchedAt, now),
    omittedCount: route.omittedAircraftReportCount,
  };
  return {
    title: i18n.t('routeWeather:gaps.title'),
    hue: 'gray',
    findings: findings.map((gap) =>
      typeof gap === 'string'
        ? i18n.t(`routeWeather:gaps.${gap}`, values)
        : formatSourceGap(gap, formatDeviceTime),
    ),
    details: [],
  };
}

export function describeItem(item: RouteItem, context: TextContext): ItemText {
  switch (item.type) {
    case 'station':
      return describeStation(item, context);
    case 'advisory':
      return describeAdvisory(item, context);
    case 'report':
      return describeReport(item, context);
    case 'wind':
      return describeWinds(item, context);
    case 'gaps':
      return describeGaps(item, context);
  }
}
