import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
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
import { capitalizeText, joinDetails } from '@Utils/text';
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
  place,
  timeZone,
}: StormCardProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cells' });
  const units = useUnits();
  const { isLargeText } = useTheme();
  const now = useNow();
  const timeFormat = useTimeFormat(timeZone);
  const arrivalText = useArrivalText({ place, timeZone });
  const { data, failure, isStale } = query;
  const cells = data ? listTimedCells(data) : [];
  const cell = selectFeaturedCell(cells, place, now);
  const isOutdated = failure !== null || isStale;

  if (!cell && isOutdated) {
    return (
      <SummaryRow
        icon="cloud-offline-outline"
        hue="orange"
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
  // A weak cell near the site must not be reported as the worst one at the map's center.
  if (isDistant && !cell?.isSignificant) {
    return (
      <SummaryRow icon="eye-off" hue="orange" title={t('unavailable')} detail={t('distant')} />
    );
  }
  if (!cell) return <SummaryRow title={t('none')} detail={t('estimateTime', { time })} />;

  function formatDetail(featuredCell: TimedCell): string {
    if (isOutdated) return t('outdatedSince', { time });
    if (!data?.isComplete) return t('incomplete');
    const approach =
      arrivalText.formatPhrase(featuredCell) ?? formatOffset(featuredCell, place, units);
    const earlierPhrase = arrivalText.formatEarlierPhrase(featuredCell, cells);
    if (earlierPhrase !== undefined) return `${capitalizeText(approach)}\n${earlierPhrase}`;
    return joinDetails([formatCellMotion(featuredCell, units), approach]);
  }

  // With large text, SummaryRow has room for only a short title.
  const shortTitle = isOutdated
    ? t('outdated')
    : formatCellTitle(cell, units, { maxThreatCount: 1 });
  return (
    <SummaryRow
      {...getCellAppearance(cell)}
      title={isLargeText ? shortTitle : formatCellTitle(cell, units)}
      detail={formatDetail(cell)}
      action={{ icon: 'chevron-forward', onPress: () => onCellPress(cell) }}
    />
  );
}
