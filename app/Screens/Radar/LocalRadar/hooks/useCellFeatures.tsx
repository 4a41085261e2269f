import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnits } from '@Hooks/useUnits';
import type { MapLine, MapMarker } from '@Services/MapService';
import type { StormCells } from '@Types/localRadar';
import { offsetPoint } from '@Utils/Geo/localPlane';
import { formatCellTitle, hasMesocyclone } from '@Utils/LocalRadar/stormCellFormat';
import { listTimedCells, listTrackPoints, type TimedCell } from '@Utils/LocalRadar/stormCells';
import { addCasings } from '@Utils/Map/lineCasing';

import { CellSymbol, RotationRing } from '../Components/MapSymbols';
import { SYMBOL_COLOR } from '../styles';

const MIN_DETAIL_ZOOM = 9;
/** About 5 points at zoom 0 in the middle latitudes. */
const TICK_HALF_LENGTH_M = 600_000;
const ROTATION_RING = <RotationRing />;

/** The crossbar of each quarter hour is a detour of the line, so a cell needs only one polyline. */
function buildTrackLine(cell: TimedCell, zoom: number): MapLine {
  const towardDeg = cell.motion?.towardDeg ?? 0;
  const halfLengthM = TICK_HALF_LENGTH_M / 2 ** zoom;
  const points = listTrackPoints(cell).flatMap((point) => [
    point,
    offsetPoint(point, towardDeg - 90, halfLengthM),
    offsetPoint(point, towardDeg + 90, halfLengthM),
    point,
  ]);
  return { id: cell.id, points: [cell, ...points], color: SYMBOL_COLOR, width: 2 };
}

export function useCellFeatures(
  analysis: StormCells | undefined,
  zoom: number,
  onCellPress: (cell: TimedCell) => void,
): { markers: MapMarker[]; lines: MapLine[] } {
  const { t } = useTranslation('localRadar');
  const units = useUnits();

  return useMemo(() => {
    const isDetailed = zoom >= MIN_DETAIL_ZOOM;
    const cells = (analysis ? listTimedCells(analysis) : [])
      // Without hail or rotation data, any cell can be significant.
      .filter((cell) => isDetailed || cell.isSignificant || !analysis?.isComplete)
      // The last marker is drawn on top.
      .reverse();

    const markers = cells.flatMap((cell): MapMarker[] => {
      const marker = {
        id: `cell:${cell.id}`,
        coordinates: cell,
        label: t('cell.marker', { id: cell.id, title: formatCellTitle(cell, units) }),
        content: <CellSymbol cell={cell} />,
        onPress: () => onCellPress(cell),
      };
      const coordinates = cell.rotation?.position;
      if (!isDetailed || !coordinates || !hasMesocyclone(cell)) return [marker];
      const label = t('cell.rotationMarker', { id: cell.id });
      return [{ id: `rotation:${cell.id}`, coordinates, label, content: ROTATION_RING }, marker];
    });

    const tracks = cells
      .map((cell) => buildTrackLine(cell, zoom))
      .filter(({ points }) => points.length > 1);
    return { markers, lines: addCasings(tracks) };
  }, [analysis, zoom, onCellPress, t, units]);
}
