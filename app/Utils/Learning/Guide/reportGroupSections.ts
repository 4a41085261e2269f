import type { ReportGroup } from '@Types/aviation';

export const SECTION_IDS_BY_KIND: Partial<Record<ReportGroup['kind'], string>> = {
  report_type: 'heading',
  modifier: 'heading',
  station: 'heading',
  time: 'heading',
  validity: 'validity',
  change: 'changes',
  wind: 'wind',
  wind_shear: 'windShear',
  visibility: 'visibility',
  runway_visual_range: 'visibility',
  weather: 'weather',
  cloud: 'cover',
  temperature: 'temperature',
  altimeter: 'altimeter',
  pressure: 'altimeter',
  icing: 'icing',
  turbulence: 'turbulence',
  location: 'fields',
  altitude: 'fields',
  aircraft: 'fields',
  remark: 'remarks',
};

export function getGroupSectionId({ kind, section }: ReportGroup): string | undefined {
  return section === 'remarks' ? 'remarks' : SECTION_IDS_BY_KIND[kind];
}
