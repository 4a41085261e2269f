import type { AviationReport } from '@Types/aviation';

export function isObservation({ type }: AviationReport): boolean {
  return type === 'METAR' || type === 'SPECI';
}

/** Any four-letter word decodes as a station, so that alone does not make text a report. */
export function isRecognized({ groups }: AviationReport): boolean {
  return groups.some(({ kind, decodedText }) => decodedText !== null && kind !== 'station');
}
