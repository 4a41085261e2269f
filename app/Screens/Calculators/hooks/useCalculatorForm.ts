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
  const [runwayId, setRunwayId] = useState<string>();

  const inputs = parseFields(texts);
  const variationDeg = fill?.variationDeg ?? null;
  const runwayOptions = fill && (north === 'true' || variationDeg !== null) ? fill.runways : [];

  function setTexts(changes: Partial<FieldTexts>): void {
    setAllTexts((previousTexts) => ({ ...previousTexts, ...changes }));
    if (changes.runwayHeading !== undefined) setRunwayId(undefined);
  }

  /** A station's directions are converted, or cleared if its variation is unknown. */
  function changeNorth(nextNorth: NorthReference): void {
    setNorth(nextNorth);
    if (!fill || nextNorth === north) return;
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
    if (!runway) return;
    const offsetDeg = north === 'true' ? 0 : (variationDeg ?? 0);
    setAllTexts({ ...texts, runwayHeading: formatDirection(runway.trueHeadingDeg - offsetDeg) });
    setRunwayId(id);
  }

  function applyFill(nextFill: StationFill): void {
    setFill(nextFill);
    setNorth('true');
    setAllTexts(createFieldTexts(nextFill));
    setRunwayId(findRunwayIntoWind(nextFill)?.id);
  }

  return {
    texts,
    inputs,
    north,
    fill,
    runwayOptions,
    runwayId,
    setTexts,
    changeNorth,
    selectRunway,
    applyFill,
  };
}
