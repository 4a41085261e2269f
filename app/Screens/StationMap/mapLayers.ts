export interface MapLayers {
  hasAdvisories: boolean;
  hasAircraftReports: boolean;
  hasRadar: boolean;
  altitudeFt: number | 'all';
}

export const DEFAULT_MAP_LAYERS: MapLayers = {
  hasAdvisories: true,
  hasAircraftReports: false,
  hasRadar: false,
  altitudeFt: 'all',
};
