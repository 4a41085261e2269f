import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { ListRow } from '@Components/Lists/ListRow';
import { Notice } from '@Components/Notice';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { StormCells } from '@Types/localRadar';
import {
  formatCellMotion,
  formatCellTitle,
  formatOffset,
  getCellAppearance,
} from '@Utils/LocalRadar/stormCellFormat';
import { listTimedCells, type TimedCell } from '@Utils/LocalRadar/stormCells';
import { joinDetails } from '@Utils/text';
import { formatAge, formatTime } from '@Utils/timeFormat';

import { type PlaceProps, useArrivalText } from '../hooks/useArrivalText';
import { CellSummary } from './CellSummary';

interface CellListProps extends PlaceProps {
  analysis: StormCells;
  onSelect: (cell: TimedCell) => void;
}

function CellList({ analysis, onSelect, ...placeProps }: CellListProps): ReactNode {
  const units = useUnits();
  const arrivalText = useArrivalText(placeProps);
  return listTimedCells(analysis).map((cell) => (
    <ListRow
      key={cell.id}
      {...getCellAppearance(cell)}
      title={formatCellTitle(cell, units)}
      subtitle={joinDetails([
        formatOffset(cell, placeProps.place, units),
        formatCellMotion(cell, units),
        arrivalText.formatPhrase(cell),
      ])}
      onPress={() => onSelect(cell)}
    />
  ));
}

interface StormSheetProps extends SheetVisibility, PlaceProps {
  analysis: StormCells | undefined;
  /** Without one, the sheet lists the cells of `analysis`. */
  cell: TimedCell | undefined;
  onSelect: (cell: TimedCell | undefined) => void;
  onShowOnMap: (cell: TimedCell) => void;
}

export function StormSheet({
  isOpen,
  onClose,
  analysis,
  cell,
  onSelect,
  onShowOnMap,
  ...placeProps
}: StormSheetProps): ReactNode {
  const { t } = useTranslation('localRadar');
  const now = useNow();
  const timeFormat = useTimeFormat(placeProps.timeZone);
  const volumeTime = (cell ?? analysis)?.volumeTime;
  const count = analysis?.cells.length ?? 0;

  return (
    <Sheet
      title={cell ? t('cell.name', { id: cell.id }) : t('cells.title')}
      isOpen={isOpen}
      onClose={onClose}
    >
      {cell && <CellSummary cell={cell} {...placeProps} />}
      {!cell && analysis?.isComplete === false && (
        <Notice icon="warning" hue="orange" message={t('cells.incomplete')} />
      )}
      {volumeTime !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('cells.disclaimer', {
            time: formatTime(volumeTime, timeFormat),
            age: formatAge(volumeTime, now),
          })}
        </AppText>
      )}
      {cell && (
        <Button icon="locate" label={t('cell.showOnMap')} onPress={() => onShowOnMap(cell)} />
      )}
      {cell && count > 0 && (
        <Button
          variant="secondary"
          label={t('cells.showAll', { count })}
          onPress={() => onSelect(undefined)}
        />
      )}
      {!cell && analysis && <CellList analysis={analysis} onSelect={onSelect} {...placeProps} />}
    </Sheet>
  );
}
