import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutlookMapQuery } from '@Api/Outlooks/outlookQueries';
import { AppText } from '@Components/AppText';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Notice } from '@Components/Notice';
import { KeyedMap } from '@Components/Outlooks/KeyedMap';
import { MapKey } from '@Components/Outlooks/MapKey';
import { Skeleton } from '@Components/States/Skeleton';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { useTheme } from '@Contexts/ThemeContext';
import type { OutlookHazard, OutlookLayer, PlaceRisk } from '@Types/outlook';
import type { Place } from '@Types/place';
import { createPlaceCamera } from '@Utils/Map/placeCamera';

import { createRiskPolygons } from '../riskPolygons';

const REGIONAL_ZOOM = 5;
const LAYER_KINDS: OutlookLayer['kind'][] = ['category', 'wind', 'hail', 'tornado', 'anySevere'];

interface RiskMapProps {
  hazard: OutlookHazard;
  risk: PlaceRisk;
  place: Place;
  /** The screen already marks the outlook as stale. */
  isAgeShown: boolean;
}

export function RiskMap({ hazard, risk, place, isAgeShown }: RiskMapProps): ReactNode {
  const { t } = useTranslation('outlooks');
  const theme = useTheme();
  const query = useOutlookMapQuery(hazard);
  const [selectedKind, setSelectedKind] = useState<OutlookLayer['kind']>('category');
  const layers = query.data?.days.find(({ date }) => date === risk.day.date)?.layers;
  const layer =
    layers?.find(({ kind }) => kind === selectedKind) ??
    layers?.find(({ kind }) => kind === 'category');

  if (risk.status === 'unavailable') return null;
  if (!layer && query.isFetching) return <Skeleton heights={[330]} />;
  if (!layer) return <Notice icon="map-outline" message={t('map.unavailable')} />;

  const polygons = createRiskPolygons(hazard, layer, theme);
  const kinds = LAYER_KINDS.filter((kind) => layers?.some((candidate) => candidate.kind === kind));
  return (
    <KeyedMap
      label={t('map.label')}
      // Without a risk at the place, the national view shows where the areas are.
      camera={createPlaceCamera(risk.status === 'risk' ? place : undefined, REGIONAL_ZOOM)}
      place={place}
      polygons={polygons}
    >
      {query.isStale && !isAgeShown && <UpdateStatus query={{ ...query, isOffline: false }} />}
      {polygons.length > 0 ? (
        <MapKey entries={polygons} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('map.empty')}
        </AppText>
      )}
      {kinds.length > 1 && (
        <ChipGroup
          label={t('map.layer')}
          options={kinds}
          value={layer.kind}
          getOptionLabel={(kind) => t(`map.layers.${kind}`)}
          onChange={setSelectedKind}
        />
      )}
    </KeyedMap>
  );
}
