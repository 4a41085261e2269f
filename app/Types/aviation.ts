import type { LIMIT_NAMES } from '@Constants/aviation';

import type { ApiSchemas, SourcedData } from './api';
import type { Coordinates } from './place';

export type AviationReport = ApiSchemas['AviationReport'];
export type FlightCategory = AviationReport['category'];
export type ReportGroup = ApiSchemas['ReportGroup'];
export type ReportWind = ApiSchemas['ReportWind'];
export type TafPeriod = ApiSchemas['TafPeriod'];
export type StationLookup = ApiSchemas['StationLookup'];
export type StationReports = ApiSchemas['StationReports'];
export type MapStation = ApiSchemas['MapStation'];
export type StationSearch = ApiSchemas['StationSearch'];
export type StationRunways = ApiSchemas['StationRunways'];
export type Advisory = ApiSchemas['Advisory'];
export type AdvisoryList = ApiSchemas['AdvisoryList'];
export type SourceStatus = ApiSchemas['SourceStatus'];
export type AircraftReportMap = ApiSchemas['AircraftReportMap'];
export type AircraftReportSummary = ApiSchemas['AircraftReportSummary'];
export type RouteResponse = ApiSchemas['RouteWeather'];
export type RouteStation = ApiSchemas['RouteStation'];
export type StationSummary = ApiSchemas['StationSummary'];

/** An observation, or one period of a forecast. */
export type Conditions = AviationReport | TafPeriod;

export type LimitName = (typeof LIMIT_NAMES)[number];

/** In the units of `LIMIT_UNITS`. */
export type Limits = Partial<Record<LimitName, number>>;

export interface PersonalLimits {
  day: Limits;
  night: Limits;
}

/** What is known about a station beside its reports. */
export interface Airfield {
  position: Coordinates | null;
  runways: StationRunways | null;
  /** True until the first request for `runways` settles. */
  isLoading?: boolean;
}

export interface FlightPlan {
  stationIds: string[];
  altitudeFt: number;
  airspeedKt: number;
  /** Null, or a time in the past, means now. */
  departureTime: number | null;
}

interface ReportProvenance {
  /** The response that contained the report. */
  origin?: SourcedData;
}

/** Contains the decoded report, so the screen makes no request. */
export interface DecodedReportParams extends ReportProvenance {
  report: AviationReport;
  isUserText?: boolean;
  /** The parts of the user's text that belong to no report. */
  ignoredTexts?: string[];
}

export interface RawReportParams extends ReportProvenance {
  raw: string;
  /** An ISO time near the report's own, which supplies its month and year. */
  referenceTime?: string;
}

export interface StationReportParams extends RawReportParams {
  /** Adds the station's name, TAF and favourite button to the report. */
  station: Pick<MapStation, 'icao' | 'name'>;
}

export type PastedReportsParams = Pick<ApiSchemas['DecodeResponse'], 'reports' | 'ignoredTexts'>;
