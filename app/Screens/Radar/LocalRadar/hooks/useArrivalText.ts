import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import { estimateCellArrival, type TimedCell } from '@Utils/LocalRadar/stormCells';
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
  /** "another due 3:20 PM", to follow the phrase of a different cell. */
  formatOtherPhrase: (cell: TimedCell) => string | undefined;
  formatSentence: (cell: TimedCell) => string;
}

export function useArrivalText({ place, timeZone }: PlaceProps): ArrivalText {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cell' });
  const now = useNow();
  const timeFormat = useTimeFormat(timeZone);
  const placeName = place.isCurrentLocation ? t('you') : place.name;
  const proximity = t(place.isCurrentLocation ? 'nearYou' : 'nearby');

  function formatArrival(
    cell: TimedCell,
    keySuffix: '' | 'OfOther' | 'Sentence',
  ): string | undefined {
    const arrival = estimateCellArrival(cell, place, now);
    if (arrival === undefined) return undefined;
    const values = { place: placeName, proximity, time: formatTime(arrival, timeFormat) };
    return t(`${arrival > now ? 'arrival' : 'arrivalNow'}${keySuffix}`, values);
  }

  return {
    placeName,
    formatPhrase: (cell) => formatArrival(cell, ''),
    formatOtherPhrase: (cell) => formatArrival(cell, 'OfOther'),
    formatSentence: (cell) =>
      formatArrival(cell, 'Sentence') ?? t('noArrivalSentence', { place: placeName }),
  };
}
