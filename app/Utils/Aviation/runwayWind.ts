import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { ReportWind, StationRunways } from '@Types/aviation';

/** The designator of a water lane, a glider strip or an ultralight strip. */
const SPECIAL_USE_PATTERN = /[WGU]$/;

export const NORTH_REFERENCES = ['magnetic', 'true'] as const;

export type NorthReference = (typeof NORTH_REFERENCES)[number];

export interface Direction {
  directionDeg: number | null;
  north: NorthReference;
}

export interface RunwayOption extends Direction {
  id: string;
}

export interface RunwayLayout {
  /** East is positive: true = magnetic + variation. */
  variationDeg: number | null;
  runways: RunwayOption[];
}

export interface WindComponents {
  /** Positive from the right. */
  crosswindKt: number;
  /** Negative for a tailwind. */
  headwindKt: number;
}

export type WindValues = Pick<
  ReportWind,
  'directionDeg' | 'speedKt' | 'gustKt' | 'variableFromDeg' | 'variableToDeg'
>;

type OrientedRunway = RunwayOption & { trueHeadingDeg: number };

/** Speeds are whole knots, so that a limit is compared with the displayed value. */
export interface RunwayWind {
  /** Undefined for a wind without a direction, all of which can be crosswind. */
  runway: OrientedRunway | undefined;
  steadyCrosswindKt: number;
  /** Includes gusts and the reported range of directions. */
  maxCrosswindKt: number;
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

/** Returns null without a direction, or when the conversion needs an unknown `variationDeg`. */
export function convertDirection(
  { directionDeg, north }: Direction,
  targetNorth: NorthReference,
  variationDeg: number | null,
): number | null {
  if (north === targetNorth) return directionDeg;
  if (directionDeg === null || variationDeg === null) return null;
  return targetNorth === 'true' ? directionDeg + variationDeg : directionDeg - variationDeg;
}

export function createRunwayLayout(stationRunways: StationRunways | null): RunwayLayout {
  return {
    variationDeg: stationRunways?.magneticVariationDeg ?? null,
    runways: (stationRunways?.runways ?? [])
      .flatMap((runway) => runway.ends)
      .map((end) => ({
        id: end.designator,
        directionDeg: end.headingDeg,
        north: end.headingReference,
      })),
  };
}

/**
 * Ignores a runway without a true heading, because a reported wind is true, and a special-use
 * runway unless the airport has no other.
 */
export function findRunwayIntoWind(
  wind: WindValues | null,
  { runways, variationDeg }: RunwayLayout,
): OrientedRunway | undefined {
  const windDirectionDeg = wind?.directionDeg ?? null;
  if (windDirectionDeg === null) return undefined;
  const computeHeadwindRatio = ({ trueHeadingDeg }: OrientedRunway): number =>
    computeWindComponents(windDirectionDeg - trueHeadingDeg, 1).headwindKt;
  const regularRunways = runways.filter(({ id }) => !SPECIAL_USE_PATTERN.test(id));
  return (regularRunways.length > 0 ? regularRunways : runways)
    .flatMap((runway) => {
      const trueHeadingDeg = convertDirection(runway, 'true', variationDeg);
      return trueHeadingDeg === null ? [] : { ...runway, trueHeadingDeg };
    })
    .sort((first, second) => computeHeadwindRatio(second) - computeHeadwindRatio(first))[0];
}

/** Returns null for a calm or unknown wind, and without a runway to compare it with. */
export function computeRunwayWind(
  wind: WindValues | null,
  stationRunways: StationRunways | null,
): RunwayWind | null {
  const peakKt = wind?.gustKt ?? wind?.speedKt;
  if (!wind || !peakKt) return null;
  const { directionDeg, variableFromDeg, variableToDeg } = wind;
  const speedKt = wind.speedKt ?? peakKt;
  if (directionDeg === null) {
    return {
      runway: undefined,
      steadyCrosswindKt: Math.round(speedKt),
      maxCrosswindKt: Math.round(peakKt),
    };
  }
  const runway = findRunwayIntoWind(wind, createRunwayLayout(stationRunways));
  if (!runway) return null;
  const { crosswindKt } = computeWindComponents(directionDeg - runway.trueHeadingDeg, speedKt);
  const maxCrosswindKt = computeMaxCrosswindKt(
    (variableFromDeg ?? directionDeg) - runway.trueHeadingDeg,
    (variableToDeg ?? directionDeg) - runway.trueHeadingDeg,
    Math.max(speedKt, peakKt),
  );
  return {
    runway,
    steadyCrosswindKt: Math.round(Math.abs(crosswindKt)),
    maxCrosswindKt: Math.round(maxCrosswindKt),
  };
}
