import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { Notice } from '@Components/Notice';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { useUnits } from '@Hooks/useUnits';
import type { StormCells } from '@Types/localRadar';
import {
  formatCellMotion,
  formatCellTitle,
  formatOffset,
  getCellAppearance,
} from '@Utils/LocalRadar/stormCellFormat';
import { listTimedCells, type TimedCell } from '@Utils/LocalRadar/stormCells';
import { joinDetails } from '@Utils/text';

import { type PlaceProps, useArrivalText } from '../hooks/useArrivalText';
import { EstimateNote } from './EstimateNote';

interface CellListSheetProps extends SheetVisibility, PlaceProps {
  analysis: StormCells;
  onSelect: (cell: TimedCell) => void;
}

export function CellListSheet({
  analysis,
  place,
  timeZone,
  onSelect,
  ...visibility
}: CellListSheetProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cells' });
  const units = useUnits();
  const arrivalText = useArrivalText({ place, timeZone });
  return (
    <Sheet title={t('title')} {...visibility}>
      {!analysis.isComplete && <Notice icon="warning" message={t('incomplete')} />}
      <EstimateNote volumeTime={analysis.volumeTime} timeZone={timeZone} />
      {listTimedCells(analysis).map((cell) => (
        <ListRow
          key={cell.id}
          {...getCellAppearance(cell)}
          title={formatCellTitle(cell, units)}
          subtitle={joinDetails([
            formatOffset(cell, place, units),
            formatCellMotion(cell, units),
            arrivalText.formatPhrase(cell),
          ])}
          onPress={() => onSelect(cell)}
        />
      ))}
    </Sheet>
  );
}
