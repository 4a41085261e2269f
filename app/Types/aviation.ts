import type { ApiSchemas } from './api';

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
