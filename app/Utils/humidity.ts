const MAGNUS_A = 17.625;
const MAGNUS_B = 243.04;

export function computeRelativeHumidityPct(tempC: number, dewPointC: number): number {
  return (
    100 * Math.exp(MAGNUS_A * (dewPointC / (MAGNUS_B + dewPointC) - tempC / (MAGNUS_B + tempC)))
  );
}

/** Returns null if a value is missing, or `humidityPct` is 0. */
export function computeDewPointC(tempC: number | null, humidityPct: number | null): number | null {
  if (tempC === null || !humidityPct) return null;
  const gamma = Math.log(humidityPct / 100) + (MAGNUS_A * tempC) / (MAGNUS_B + tempC);
  return (MAGNUS_B * gamma) / (MAGNUS_A - gamma);
}
