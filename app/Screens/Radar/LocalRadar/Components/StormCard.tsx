import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { StormCells } from '@Types/localRadar';
import {
  formatCellMotion,
  formatCellTitle,
  formatOffset,
  getCellAppearance,
} from '@Utils/LocalRadar/stormCellFormat';
import { listTimedCells, selectFeaturedCell, type TimedCell } from '@Utils/LocalRadar/stormCells';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';
import { formatTime } from '@Utils/timeFormat';

import { type PlaceProps, useArrivalText } from '../hooks/useArrivalText';
import { SummaryRow } from './SummaryRow';

interface StormCardProps extends PlaceProps {
  /** The newest cells, whichever frame the map shows. */
  query: QueryResult<StormCells>;
  /** The center of the map is so far from the site that a cell there can go undetected. */
  isDistant: boolean;
  onCellPress: (cell: TimedCell) => void;
}

export function StormCard({
  query,
  isDistant,
  onCellPress,
  ...placeProps
}: StormCardProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cells' });
  const units = useUnits();
  const now = useNow();
  const timeFormat = useTimeFormat(placeProps.timeZone);
  const arrivalText = useArrivalText(placeProps);
  const { data, failure, isStale } = query;
  const cell = data && selectFeaturedCell(listTimedCells(data), placeProps.place, now);
  const isOutdated = failure !== null || isStale;

  if (!cell && isOutdated) {
    return (
      <SummaryRow
        icon="cloud-offline-outline"
        title={t('unavailable')}
        detail={
          failure === 'notFound'
            ? t('noAnalysis')
            : formatFailure({ ...query, failure: failure ?? 'provider' })
        }
        action={{ icon: 'refresh', onPress: query.refetch }}
      />
    );
  }
  if (!data) return <SummaryRow title={t('loading')} />;

  const time = formatTime(data.volumeTime, timeFormat);
  if (!cell && isDistant)
    return <SummaryRow icon="eye-off" title={t('unavailable')} detail={t('distant')} />;
  if (!cell) return <SummaryRow title={t('none')} detail={t('estimateTime', { time })} />;

  const caution = isOutdated ? t('outdated', { time }) : !data.isComplete && t('incomplete');
  const arrival = arrivalText.formatPhrase(cell);
  return (
    <SummaryRow
      {...getCellAppearance(cell)}
      title={formatCellTitle(cell, units)}
      detail={
        caution ||
        joinDetails([
          formatCellMotion(cell, units),
          arrival ?? formatOffset(cell, placeProps.place, units),
        ])
      }
      action={{ icon: 'chevron-forward', onPress: () => onCellPress(cell) }}
    />
  );
}
