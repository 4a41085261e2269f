import { useStoreState } from '@Contexts/useStore';
import { personalLimitsStore } from '@Stores/personalLimitsStore';
import type { Airfield, Conditions, LimitName, PersonalLimits } from '@Types/aviation';
import { listExceededLimits, selectLimits } from '@Utils/Aviation/personalLimits';

type LimitCheck = (conditions: Conditions, start: number, end?: number) => LimitName[];

export function usePersonalLimits(): PersonalLimits {
  return useStoreState(personalLimitsStore, (state) => state);
}

export function useHasPersonalLimits(): boolean {
  const { day, night } = usePersonalLimits();
  return [...Object.values(day), ...Object.values(night)].some((limit) => limit !== undefined);
}

/** Returns a function that lists the limits that conditions at `airfield` exceed at a time. */
export function useLimitCheck({ position, runways }: Airfield): LimitCheck {
  const personalLimits = usePersonalLimits();
  return (conditions, start, end = start) =>
    listExceededLimits(conditions, selectLimits(personalLimits, position, { start, end }), runways);
}
