import type { ApiSchemas } from './api';

export type CellOutlooks = ApiSchemas['CellOutlooks'];
export type Cyclone = ApiSchemas['Cyclone'];
export type HazardOutlook = ApiSchemas['HazardOutlook'];
export type OutlookDay = ApiSchemas['OutlookDay'];
export type OutlookHazard = HazardOutlook['hazard'];
export type OutlookLayer = ApiSchemas['OutlookLayer'];
export type RiskArea = ApiSchemas['RiskArea'];
export type StormReport = ApiSchemas['StormReport'];

export type ChanceKind = Exclude<OutlookLayer['kind'], 'category'>;

export interface RiskChance {
  kind: ChanceKind;
  /** 0 below the lowest contour, and null when the layer is unavailable. */
  probabilityPct: number | null;
  intensity: number | undefined;
}

export interface PlaceRisk {
  day: OutlookDay;
  /**
   * `emptyFile` has neither an area nor an issue time. `outsideAreas` is an issued outlook.
   * `underAlert` and `stale` replace a level of 0 that must not be presented as no risk.
   */
  status:
    | 'unavailable'
    | 'stale'
    | 'underAlert'
    | 'emptyFile'
    | 'outsideAreas'
    | 'thunderstorms'
    | 'risk';
  /** 0 unless the status is `risk`. */
  level: number;
  chances: RiskChance[];
}
