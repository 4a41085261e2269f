import { i18n } from '@Locales/i18n';
import type { AviationReport } from '@Types/aviation';

export function isObservation({ type }: AviationReport): boolean {
  return type === 'METAR' || type === 'SPECI';
}

export function formatReportTitle({ type, stationIcao }: AviationReport): string {
  return i18n.t([`report:titles.${type}`, 'report:title'], { stationId: stationIcao ?? type });
}
