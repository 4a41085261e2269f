export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the minimum and maximum of the values that are present, or null without any. */
export function getExtent(values: readonly (number | null)[]): [number, number] | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length > 0 ? [Math.min(...numbers), Math.max(...numbers)] : null;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
