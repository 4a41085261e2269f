import { useStoreState } from '@Contexts/useStore';
import { personalLimitsStore } from '@Stores/personalLimitsStore';
import type { Airfield, PersonalLimits } from '@Types/aviation';
import {
  evaluateLimits,
  type LimitedConditions,
  type LimitResult,
  selectLimits,
} from '@Utils/Aviation/personalLimits';
import type { TimeRange } from '@Utils/Aviation/tafTimeline';

type LimitEvaluator = (conditions: LimitedConditions, range: TimeRange) => LimitResult;

export function usePersonalLimits(): PersonalLimits {
  return useStoreState(personalLimitsStore, (state) => state);
}

export function useHasPersonalLimits(): boolean {
  const { day, night } = usePersonalLimits();
  return [...Object.values(day), ...Object.values(night)].some((limit) => limit !== undefined);
}

/** Returns a function that compares conditions at `airfield` with the limits for `range`. */
export function useLimitEvaluator({ position, runways }: Airfield): LimitEvaluator {
  const personalLimits = usePersonalLimits();
  return (conditions, range) =>
    evaluateLimits(conditions, { limits: selectLimits(personalLimits, position, range), runways });
}
