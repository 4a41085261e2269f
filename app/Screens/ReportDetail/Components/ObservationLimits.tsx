import type { ReactNode } from 'react';

import { LimitCaution } from '@Components/Aviation/LimitCaution';
import { useNow } from '@Contexts/NowContext';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import { useHasPersonalLimits, useLimitCheck } from '@Hooks/Aviation/usePersonalLimits';
import type { AviationReport } from '@Types/aviation';

export function ObservationLimits({ metar }: { metar: AviationReport }): ReactNode {
  const now = useNow();
  const airfield = useAirfield(useHasPersonalLimits() ? metar.stationIcao : null);
  const checkLimits = useLimitCheck(airfield);
  const time = metar.observedAt ? Date.parse(metar.observedAt) : now;
  return <LimitCaution names={checkLimits(metar, time)} />;
}
