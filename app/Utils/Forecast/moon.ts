import { getMoonIllumination } from 'suncalc';

import { DAY_MS, MINUTE_MS } from '@Constants/durations';

const MAX_HALF_CYCLE_MS = 16 * DAY_MS;
/** A principal phase keeps its name for about a day on each side. */
const PRINCIPAL_PHASE_TOLERANCE = 0.03;

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

interface MoonState {
  litFraction: number;
  isWaxing: boolean;
  phaseName: (typeof PRINCIPAL_PHASES | typeof INTERMEDIATE_PHASES)[number];
  /** The next full moon while waxing, and otherwise the next new moon. */
  nextFullOrNewMs: number;
}

function getPhaseName(phase: number): MoonState['phaseName'] {
  const nearestQuarter = Math.round(phase * 4);
  const isPrincipal = Math.abs(phase - nearestQuarter / 4) <= PRINCIPAL_PHASE_TOLERANCE;
  return (
    (isPrincipal ? PRINCIPAL_PHASES[nearestQuarter] : INTERMEDIATE_PHASES[Math.floor(phase * 4)]) ??
    'new'
  );
}

/** Bisects for the time at which `waxing` changes. */
function findNextFullOrNewMs(now: number, isWaxing: boolean): number {
  let [startMs, endMs] = [now, now + MAX_HALF_CYCLE_MS];
  while (endMs - startMs > MINUTE_MS) {
    const middleMs = (startMs + endMs) / 2;
    if (getMoonIllumination(new Date(middleMs)).waxing === isWaxing) startMs = middleMs;
    else endMs = middleMs;
  }
  return Math.round(endMs);
}

export function computeMoonState(now: number): MoonState {
  const { fraction, phase, waxing } = getMoonIllumination(new Date(now));
  return {
    litFraction: fraction,
    isWaxing: waxing,
    phaseName: getPhaseName(phase),
    nextFullOrNewMs: findNextFullOrNewMs(now, waxing),
  };
}
