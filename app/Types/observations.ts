import type { ApiSchemas } from './api';

export type ObservationSeries = ApiSchemas['ObservationSeries'];
export type ObservationReport = ApiSchemas['ObservationReport'];
export type ObservationRow = ApiSchemas['ObservationRow'];
export type ObservationField = ObservationRow['field'];
export type QcStatus = ObservationRow['qc'];
export type QcReason = ApiSchemas['QcReason'];
