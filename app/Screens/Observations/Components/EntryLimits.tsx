import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CautionList } from '@Components/Aviation/CautionList';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useLimitEvaluator } from '@Hooks/Aviation/usePersonalLimits';
import type { Airfield } from '@Types/aviation';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import { getObservationRange, type LimitedConditions } from '@Utils/Aviation/personalLimits';

import { type Entry, getCell } from '../entries';

function getConditions(entry: Entry): LimitedConditions {
  const distanceSm = getCell(entry, 'visibility').value;
  return {
    ceilingFt: entry.ceilingFt,
    isCeilingKnown: entry.isCeilingKnown,
    cloudLayers: entry.cloudLayers,
    visibility: distanceSm === null ? null : { distanceSm, bound: entry.visibilityBound },
    wind: {
      directionDeg: entry.windDirDeg,
      speedKt: getCell(entry, 'wind').value,
      gustKt: entry.gustKt,
      variableFromDeg: entry.windFromDeg,
      variableToDeg: entry.windToDeg,
    },
  };
}

export function EntryLimits({ entry, airfield }: { entry: Entry; airfield: Airfield }): ReactNode {
  const evaluateLimits = useLimitEvaluator(airfield);
  const range = getObservationRange(entry.time, useNow());
  const messages = listLimitMessages(evaluateLimits(getConditions(entry), range));
  return (
    messages.length > 0 && (
      <View style={{ marginTop: -SPACING.sm, paddingBottom: SPACING.md, pointerEvents: 'none' }}>
        <CautionList messages={messages} />
      </View>
    )
  );
}
