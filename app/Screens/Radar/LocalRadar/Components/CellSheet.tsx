import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import type { TimedCell } from '@Utils/LocalRadar/stormCells';

import type { PlaceProps } from '../hooks/useArrivalText';
import { CellSummary } from './CellSummary';
import { EstimateNote } from './EstimateNote';

interface CellSheetProps extends SheetVisibility, PlaceProps {
  cell: TimedCell;
  /** The cells of the newest volume. `cell` can belong to an earlier one. */
  newestCells: TimedCell[];
  onShowOnMap: () => void;
  onOpenList: () => void;
}

export function CellSheet({
  cell,
  newestCells,
  place,
  timeZone,
  onShowOnMap,
  onOpenList,
  ...visibility
}: CellSheetProps): ReactNode {
  const { t } = useTranslation('localRadar');
  return (
    <Sheet title={t('cell.name', { id: cell.id })} {...visibility}>
      <CellSummary cell={cell} newestCells={newestCells} place={place} timeZone={timeZone} />
      <EstimateNote volumeTime={cell.volumeTime} timeZone={timeZone} />
      <Button icon="locate" label={t('cell.showOnMap')} onPress={onShowOnMap} />
      {newestCells.length > 0 && (
        <Button
          variant="secondary"
          label={t('cells.showAll', { count: newestCells.length })}
          onPress={onOpenList}
        />
      )}
    </Sheet>
  );
}
