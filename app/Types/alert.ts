import type { ApiSchemas } from './api';

export type Alert = ApiSchemas['Alert'];
export type AlertMap = ApiSchemas['AlertMap'];
export type CellAlert = ApiSchemas['CellAlert'];
export type CellAlerts = ApiSchemas['CellAlerts'];
export type NationalWarning = ApiSchemas['NationalWarning'];
export type NationalWarnings = ApiSchemas['NationalWarnings'];
export type StormMotion = ApiSchemas['AlertMotion'];

/** The fields that a list needs. */
export type AlertSummary = Omit<NationalWarning, 'bbox'>;

/** How an alert that intersects a place's grid cell relates to the place's exact position. */
export type AlertRelation = 'includes' | 'mayInclude' | 'nearby';

export interface PlaceAlert extends Alert {
  relation: AlertRelation;
}

/** An empty list means "no alerts" only when the status is `checked`. */
export type AlertCheckStatus = 'checking' | 'checked' | 'notOffered' | 'failed';
