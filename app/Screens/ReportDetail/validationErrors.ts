import type { AviationReport, ReportGroup } from '@Types/aviation';

export interface ValidationError {
  message: string;
  /** Empty when the error is a missing group. */
  groups: ReportGroup[];
}

export function listValidationErrors({
  validationErrors,
  groups,
}: AviationReport): ValidationError[] {
  return validationErrors.map(({ message, groupIndexes }) => ({
    message,
    groups: groups.filter((_, index) => groupIndexes.includes(index)),
  }));
}

export function listInvalidGroups(report: AviationReport): ReportGroup[] {
  return listValidationErrors(report).flatMap(({ groups }) => groups);
}
