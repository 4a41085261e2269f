import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import {
  estimateCellArrival,
  findEarlierArrival,
  type TimedCell,
} from '@Utils/LocalRadar/stormCells';
import { formatTime } from '@Utils/timeFormat';

export interface PlaceProps {
  place: Place;
  timeZone: string | undefined;
}

interface ArrivalText {
  /** "you" for the current location. */
  placeName: string;
  /** "nearby about 3:35 PM", or undefined without an estimate. */
  formatPhrase: (cell: TimedCell) => string | undefined;
  /** "Another storm due about 3:20 PM", if one of `cells` arrives before `cell`. */
  formatEarlierPhrase: (cell: TimedCell, cells: TimedCell[]) => string | undefined;
  formatSentence: (cell: TimedCell) => string;
}

export function useArrivalText({ place, timeZone }: PlaceProps): ArrivalText {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cell' });
  const now = useNow();
  const timeFormat = useTimeFormat(timeZone);
  const placeName = place.isCurrentLocation ? t('you') : place.name;
  const proximity = t(place.isCurrentLocation ? 'nearYou' : 'nearby');

  function formatArrival(
    arrival: number | undefined,
    keySuffix: '' | 'OfOther' | 'Sentence',
  ): string | undefined {
    if (arrival === undefined) return undefined;
    const values = { place: placeName, proximity, time: formatTime(arrival, timeFormat) };
    return t(`${arrival > now ? 'arrival' : 'arrivalNow'}${keySuffix}`, values);
  }

  return {
    placeName,
    formatPhrase: (cell) => formatArrival(estimateCellArrival(cell, place, now), ''),
    formatEarlierPhrase: (cell, cells) =>
      formatArrival(findEarlierArrival(cell, cells, { place, now }), 'OfOther'),
    formatSentence: (cell) =>
      formatArrival(estimateCellArrival(cell, place, now), 'Sentence') ??
      t('noArrivalSentence', { place: placeName }),
  };
}
