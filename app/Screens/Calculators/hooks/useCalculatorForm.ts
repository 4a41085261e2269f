import { useState } from 'react';

import { EMPTY_FIELD_TEXTS, type FieldName, type FieldTexts, parseFields } from '../fields';
import type { ParsedInput } from '../numberInput';
import {
  createFieldTexts,
  findRunwayIntoWind,
  formatDirection,
  type RunwayOption,
  type StationFill,
} from '../stationFill';

export const NORTH_REFERENCES = ['magnetic', 'true'] as const;

type NorthReference = (typeof NORTH_REFERENCES)[number];

export interface CalculatorForm {
  texts: FieldTexts;
  inputs: Record<FieldName, ParsedInput>;
  /** Applies to both the runway heading and the wind direction. */
  north: NorthReference;
  fill: StationFill | undefined;
  /** A value other than the runway heading was typed after the fill. */
  isFillEdited: boolean;
  /** Undefined when the heading is missing, or is magnetic with an unknown variation. */
  trueHeadingDeg: number | undefined;
  runwayOptions: RunwayOption[];
  runwayId: string | undefined;
  setTexts: (changes: Partial<FieldTexts>) => void;
  changeNorth: (north: NorthReference) => void;
  selectRunway: (runwayId: string) => void;
  applyFill: (fill: StationFill) => void;
}

/** One form serves every calculator, so that shared fields keep their values. */
export function useCalculatorForm(): CalculatorForm {
  const [texts, setAllTexts] = useState(EMPTY_FIELD_TEXTS);
  const [north, setNorth] = useState<NorthReference>('magnetic');
  const [fill, setFill] = useState<StationFill>();
  const [isFillEdited, setIsFillEdited] = useState(false);
  const [runwayId, setRunwayId] = useState<string>();

  const inputs = parseFields(texts);
  const variationDeg = fill?.variationDeg ?? null;
  const trueOffsetDeg = north === 'true' ? 0 : variationDeg;
  const headingDeg = inputs.runwayHeading.value;
  const trueHeadingDeg =
    headingDeg === undefined || trueOffsetDeg === null ? undefined : headingDeg + trueOffsetDeg;
  const runwayOptions = fill && trueOffsetDeg !== null ? fill.runways : [];

  function setTexts(changes: Partial<FieldTexts>): void {
    setAllTexts((previousTexts) => ({ ...previousTexts, ...changes }));
    if (changes.runwayHeading === undefined) setIsFillEdited(true);
    else setRunwayId(undefined);
  }

  /** A station's directions are converted, or cleared if its variation is unknown. */
  function changeNorth(nextNorth: NorthReference): void {
    setNorth(nextNorth);
    if (!fill || nextNorth === north) return;
    if (variationDeg === null) setRunwayId(undefined);
    const convertDirection = ({ value }: ParsedInput): string =>
      value === undefined || variationDeg === null
        ? ''
        : formatDirection(nextNorth === 'true' ? value + variationDeg : value - variationDeg);
    setAllTexts({
      ...texts,
      runwayHeading: convertDirection(inputs.runwayHeading),
      windDirection: convertDirection(inputs.windDirection),
    });
  }

  function selectRunway(id: string): void {
    const runway = runwayOptions.find((option) => option.id === id);
    if (!runway || trueOffsetDeg === null) return;
    setAllTexts({
      ...texts,
      runwayHeading: formatDirection(runway.trueHeadingDeg - trueOffsetDeg),
    });
    setRunwayId(id);
  }

  function applyFill(nextFill: StationFill): void {
    setFill(nextFill);
    setIsFillEdited(false);
    setNorth('true');
    setAllTexts(createFieldTexts(nextFill));
    setRunwayId(findRunwayIntoWind(nextFill)?.id);
  }

  return {
    texts,
    inputs,
    north,
    fill,
    isFillEdited,
    trueHeadingDeg,
    runwayOptions,
    runwayId,
    setTexts,
    changeNorth,
    selectRunway,
    applyFill,
  };
}
