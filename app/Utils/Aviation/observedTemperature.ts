/** The body has the T group's value in whole degrees. */
const MAX_ROUNDING_ERROR_C = 1;

/** Prefers the remark T group, unless it contradicts the body, as it can in a stored response. */
export function selectObservedTempC(bodyC: number | null, preciseC: number | null): number | null {
  if (bodyC === null || preciseC === null) return bodyC ?? preciseC;
  return Math.abs(preciseC - bodyC) <= MAX_ROUNDING_ERROR_C ? preciseC : bodyC;
}
