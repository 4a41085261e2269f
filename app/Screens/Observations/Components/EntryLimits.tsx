import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LimitCaution } from '@Components/Aviation/LimitCaution';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useLimitCheck } from '@Hooks/Aviation/usePersonalLimits';
import type { Airfield } from '@Types/aviation';
import { getObservationRange, type LimitedConditions } from '@Utils/Aviation/personalLimits';

import { type Entry, getCell } from '../entries';

function getConditions(entry: Entry): LimitedConditions {
  const distanceSm = getCell(entry, 'visibility').value;
  return {
    ceilingFt: entry.ceilingFt,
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
  const checkLimits = useLimitCheck(airfield);
  const names = checkLimits(getConditions(entry), getObservationRange(entry.time, useNow()));
  return (
    names.length > 0 && (
      <View style={{ marginTop: -SPACING.sm, paddingBottom: SPACING.md, pointerEvents: 'none' }}>
        <LimitCaution names={names} />
      </View>
    )
  );
}
