import type { ReactNode } from 'react';

import { CautionList } from '@Components/Aviation/CautionList';
import { useNow } from '@Contexts/NowContext';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import { useHasPersonalLimits, useLimitEvaluator } from '@Hooks/Aviation/usePersonalLimits';
import type { AviationReport } from '@Types/aviation';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import { getObservationRange } from '@Utils/Aviation/personalLimits';

export function ObservationLimits({ metar }: { metar: AviationReport }): ReactNode {
  const now = useNow();
  const airfield = useAirfield(useHasPersonalLimits() ? metar.stationIcao : null);
  const evaluateLimits = useLimitEvaluator(airfield);
  const limitResult = evaluateLimits(metar, getObservationRange(metar.observedAt, now));
  return <CautionList messages={listLimitMessages(limitResult)} />;
}
