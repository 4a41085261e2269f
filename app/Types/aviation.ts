import type { ApiSchemas, SourcedData } from './api';

export type AviationReport = ApiSchemas['AviationReport'];
export type FlightCategory = AviationReport['category'];
export type ReportGroup = ApiSchemas['ReportGroup'];
export type ReportWind = ApiSchemas['ReportWind'];
export type TafPeriod = ApiSchemas['TafPeriod'];
export type StationLookup = ApiSchemas['StationLookup'];
export type StationReports = ApiSchemas['StationReports'];
export type StationSummary = ApiSchemas['StationSummary'];

/** An observation, or one period of a forecast. */
export type Conditions = AviationReport | TafPeriod;

interface ReportProvenance {
  /** The response that contained the report. */
  origin?: SourcedData;
  isUserText?: boolean;
}

/** Needs no request, so it works offline. */
export interface DecodedReportParams extends ReportProvenance {
  report: AviationReport;
}

export interface RawReportParams extends ReportProvenance {
  raw: string;
  /** An ISO time near the report's own, which supplies its month and year. */
  referenceTime?: string;
}
