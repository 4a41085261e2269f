import { RADIANS_PER_DEGREE } from '@Constants/units';

const STANDARD_ALTIMETER_INHG = 29.92;
const ISA_SEA_LEVEL_TEMP_C = 15;
const ISA_LAPSE_C_PER_FT = 0.00198;
const DENSITY_ALTITUDE_FT_PER_C = 118.8;
/** The temperature and dew point of rising air converge by 2.5 °C per 1,000 ft. */
const CLOUD_BASE_FT_PER_C = 400;
const MAGNUS_A = 17.625;
const MAGNUS_B = 243.04;

export interface WindComponents {
  /** Positive from the right. */
  crosswindKt: number;
  /** Negative for a tailwind. */
  headwindKt: number;
}

/** `relativeDeg` is the wind direction minus the runway heading, both from the same north. */
export function computeWindComponents(relativeDeg: number, speedKt: number): WindComponents {
  const relativeRad = relativeDeg * RADIANS_PER_DEGREE;
  return {
    crosswindKt: speedKt * Math.sin(relativeRad),
    headwindKt: speedKt * Math.cos(relativeRad),
  };
}

/** Returns the largest crosswind of a wind that varies clockwise between two relative angles. */
export function computeMaxCrosswindKt(fromDeg: number, toDeg: number, speedKt: number): number {
  const rangeDeg = (toDeg - fromDeg + 360) % 360;
  const nextPerpendicularDeg = 90 + 180 * Math.ceil((fromDeg - 90) / 180);
  if (nextPerpendicularDeg <= fromDeg + rangeDeg) return speedKt;
  return Math.max(
    Math.abs(computeWindComponents(fromDeg, speedKt).crosswindKt),
    Math.abs(computeWindComponents(toDeg, speedKt).crosswindKt),
  );
}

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

export function computeRelativeHumidityPct(tempC: number, dewPointC: number): number {
  return (
    100 * Math.exp(MAGNUS_A * (dewPointC / (MAGNUS_B + dewPointC) - tempC / (MAGNUS_B + tempC)))
  );
}

export function computeCloudBaseAglFt(tempC: number, dewPointC: number): number {
  return (tempC - dewPointC) * CLOUD_BASE_FT_PER_C;
}
