import { useStoreState } from '@Contexts/useStore';
import { personalLimitsStore } from '@Stores/personalLimitsStore';
import type { Airfield, LimitName, PersonalLimits } from '@Types/aviation';
import {
  type LimitedConditions,
  listExceededLimits,
  selectLimits,
} from '@Utils/Aviation/personalLimits';
import type { TimeRange } from '@Utils/Aviation/tafTimeline';

type LimitCheck = (conditions: LimitedConditions, range: TimeRange) => LimitName[];

export function usePersonalLimits(): PersonalLimits {
  return useStoreState(personalLimitsStore, (state) => state);
}

export function useHasPersonalLimits(): boolean {
  const { day, night } = usePersonalLimits();
  return [...Object.values(day), ...Object.values(night)].some((limit) => limit !== undefined);
}

/** Returns a function that lists the limits that conditions at `airfield` exceed in `range`. */
export function useLimitCheck({ position, runways }: Airfield): LimitCheck {
  const personalLimits = usePersonalLimits();
  return (conditions, range) =>
    listExceededLimits(conditions, selectLimits(personalLimits, position, range), runways);
}
