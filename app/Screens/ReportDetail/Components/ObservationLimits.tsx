import type { ReactNode } from 'react';

import { LimitCaution } from '@Components/Aviation/LimitCaution';
import { useNow } from '@Contexts/NowContext';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import { useHasPersonalLimits, useLimitCheck } from '@Hooks/Aviation/usePersonalLimits';
import type { AviationReport } from '@Types/aviation';
import { getObservationRange } from '@Utils/Aviation/personalLimits';

export function ObservationLimits({ metar }: { metar: AviationReport }): ReactNode {
  const now = useNow();
  const airfield = useAirfield(useHasPersonalLimits() ? metar.stationIcao : null);
  const checkLimits = useLimitCheck(airfield);
  return <LimitCaution names={checkLimits(metar, getObservationRange(metar.observedAt, now))} />;
}
