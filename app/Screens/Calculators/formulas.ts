const STANDARD_ALTIMETER_INHG = 29.92;
const ISA_SEA_LEVEL_TEMP_C = 15;
const ISA_LAPSE_C_PER_FT = 0.00198;
const DENSITY_ALTITUDE_FT_PER_C = 118.8;
/** The temperature and dew point of rising air converge by 2.5 °C per 1,000 ft. */
const CLOUD_BASE_FT_PER_C = 400;

/** Adds the standard-atmosphere height of the altimeter setting to the field elevation. */
export function computePressureAltitudeFt(elevationFt: number, altimeterInHg: number): number {
  return elevationFt + 145_366.45 * (1 - (altimeterInHg / STANDARD_ALTIMETER_INHG) ** 0.190284);
}

export function computeIsaTempC(pressureAltitudeFt: number): number {
  return ISA_SEA_LEVEL_TEMP_C - ISA_LAPSE_C_PER_FT * pressureAltitudeFt;
}

export function computeDensityAltitudeFt(pressureAltitudeFt: number, tempC: number): number {
  return (
    pressureAltitudeFt + DENSITY_ALTITUDE_FT_PER_C * (tempC - computeIsaTempC(pressureAltitudeFt))
  );
}

export function computeCloudBaseAglFt(tempC: number, dewPointC: number): number {
  return (tempC - dewPointC) * CLOUD_BASE_FT_PER_C;
}
