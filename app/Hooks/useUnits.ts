import { useMemo } from 'react';

import type { Units } from '@Constants/units';
import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import { settingsStore } from '@Stores/settingsStore';
import type { TimeFormat } from '@Utils/timeFormat';
import { getDeviceTimeZone } from '@Utils/timeZones';
import { resolveUnits } from '@Utils/units';

export function useUnits(): Units {
  const { system } = useServices();
  const chosenUnits = useStoreState(settingsStore, (settings) => settings.units);
  return useMemo(
    () => resolveUnits(chosenUnits, system.getLocalePreferences()),
    [chosenUnits, system],
  );
}

export function useTimeFormat(timeZone: string = getDeviceTimeZone()): TimeFormat {
  const hourCycle = useUnits().time;
  return useMemo(() => ({ timeZone, hourCycle }), [timeZone, hourCycle]);
}
