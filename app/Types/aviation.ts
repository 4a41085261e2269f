import type { ApiSchemas, SourcedData } from './api';

export type AviationReport = ApiSchemas['AviationReport'];
export type FlightCategory = AviationReport['category'];
export type ReportGroup = ApiSchemas['ReportGroup'];
export type ReportWind = ApiSchemas['ReportWind'];
export type TafPeriod = ApiSchemas['TafPeriod'];
export type StationLookup = ApiSchemas['StationLookup'];
export type StationReports = ApiSchemas['StationReports'];
export type MapStation = ApiSchemas['MapStation'];
export type StationSearch = ApiSchemas['StationSearch'];
export type StationSummary = ApiSchemas['StationSummary'];

/** An observation, or one period of a forecast. */
export type Conditions = AviationReport | TafPeriod;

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
