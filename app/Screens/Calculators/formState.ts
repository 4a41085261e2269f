import {
  convertDirection,
  findRunwayIntoWind,
  type NorthReference,
} from '@Utils/Aviation/runwayWind';

import { EMPTY_FIELD_TEXTS, type FieldName, type FieldTexts, parseFields } from './fields';
import { createFieldTexts, formatDirection, type StationFill } from './stationFill';

export interface FormState {
  texts: FieldTexts;
  /** Applies to both the runway heading and the wind direction. */
  north: NorthReference;
  fill?: StationFill;
  runwayId?: string;
  /** The fields whose text was typed instead of taken from `fill`. */
  editedNames: FieldName[];
  /** The fields that were typed while the pending fill was loading. */
  retainedNames: FieldName[];
}

export const INITIAL_FORM_STATE: FormState = {
  texts: EMPTY_FIELD_TEXTS,
  north: 'magnetic',
  editedNames: [],
  retainedNames: [],
};

interface FieldEdit {
  name: FieldName;
  text: string;
  isFillPending: boolean;
}

export function editField(state: FormState, { name, text, isFillPending }: FieldEdit): FormState {
  return {
    ...state,
    texts: { ...state.texts, [name]: text },
    runwayId: name === 'runwayHeading' ? undefined : state.runwayId,
    editedNames: [...new Set([...state.editedNames, name])],
    retainedNames: isFillPending ? [...new Set([...state.retainedNames, name])] : [],
  };
}

/** After a fill, the directions are converted, or cleared if the variation is unknown. */
export function changeNorth(state: FormState, north: NorthReference): FormState {
  if (!state.fill || north === state.north) return { ...state, north };
  const { variationDeg } = state.fill;
  const inputs = parseFields(state.texts);

  function convertField(name: FieldName): string {
    const directionDeg = inputs[name].value ?? null;
    return formatDirection(
      convertDirection({ directionDeg, north: state.north }, north, variationDeg),
    );
  }

  return {
    ...state,
    north,
    runwayId: variationDeg === null ? undefined : state.runwayId,
    texts: {
      ...state.texts,
      runwayHeading: convertField('runwayHeading'),
      windDirection: convertField('windDirection'),
    },
  };
}

/** With an unknown variation, the form changes to the runway's own north reference. */
export function selectRunway(state: FormState, runwayId: string): FormState {
  const runway = state.fill?.runways.find(({ id }) => id === runwayId);
  if (!state.fill || !runway) return state;
  const { variationDeg } = state.fill;
  const nextState = variationDeg === null ? changeNorth(state, runway.north) : state;
  const runwayHeading = formatDirection(convertDirection(runway, nextState.north, variationDeg));
  return { ...nextState, runwayId, texts: { ...nextState.texts, runwayHeading } };
}

/** Replaces every field except `retainedNames`. A retained direction keeps its north reference. */
export function applyFill(state: FormState, fill: StationFill): FormState {
  const { retainedNames } = state;
  const isHeadingRetained = retainedNames.includes('runwayHeading');
  const north = isHeadingRetained || retainedNames.includes('windDirection') ? state.north : 'true';
  const texts = createFieldTexts(fill, north);
  for (const name of retainedNames) texts[name] = state.texts[name];
  return {
    texts,
    north,
    fill,
    runwayId:
      isHeadingRetained || texts.runwayHeading === ''
        ? undefined
        : findRunwayIntoWind(fill.metar.wind, fill)?.id,
    editedNames: retainedNames,
    retainedNames: [],
  };
}

export function cancelFill(state: FormState): FormState {
  return { ...state, retainedNames: [] };
}
