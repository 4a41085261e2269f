import { useState } from 'react';

import type { NorthReference } from '@Utils/Aviation/runwayWind';
import type { ParsedInput } from '@Utils/numberInput';

import { type FieldName, parseFields } from '../fields';
import {
  applyFill,
  cancelFill,
  changeNorth,
  editField,
  type FormState,
  INITIAL_FORM_STATE,
  selectRunway,
} from '../formState';
import type { StationFill } from '../stationFill';

export interface CalculatorForm extends FormState {
  inputs: Record<FieldName, ParsedInput>;
  editField: (name: FieldName, text: string) => void;
  changeNorth: (north: NorthReference) => void;
  selectRunway: (runwayId: string) => void;
  applyFill: (fill: StationFill) => void;
  cancelFill: () => void;
}

/** One form serves every calculator, so that shared fields keep their values. */
export function useCalculatorForm(isFillPending: boolean): CalculatorForm {
  const [formState, setFormState] = useState(INITIAL_FORM_STATE);
  return {
    ...formState,
    inputs: parseFields(formState.texts),
    editField: (name, text) =>
      setFormState((state) => editField(state, { name, text, isFillPending })),
    changeNorth: (north) => setFormState((state) => changeNorth(state, north)),
    selectRunway: (runwayId) => setFormState((state) => selectRunway(state, runwayId)),
    applyFill: (fill) => setFormState((state) => applyFill(state, fill)),
    cancelFill: () => setFormState(cancelFill),
  };
}
