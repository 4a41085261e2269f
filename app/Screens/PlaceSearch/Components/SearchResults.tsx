import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceSearchQuery } from '@Api/Places/placeSearchQuery';
import { Badge } from '@Components/Badge';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/Lists/ListRow';
import { ChooseOnMapButton } from '@Components/Places/ChooseOnMapButton';
import { EmptyState } from '@Components/States/EmptyState';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useAddPlace } from '@Hooks/Places/useAddPlace';
import { usePlaces } from '@Hooks/Places/usePlaces';
import type { ApiSchemas } from '@Types/api';

import { formatRegion } from '../formatRegion';

export function SearchResults({
  searchText,
  onAdded,
}: {
  searchText: string;
  onAdded: () => void;
}): ReactNode {
  const { t } = useTranslation('places');
  const query = usePlaceSearchQuery(searchText);
  const savedIds = usePlaces().map((place) => place.id);
  const addPlace = useAddPlace();

  function selectResult(result: ApiSchemas['PlaceResult'], region: string): void {
    const { id, name, lat, lon, elevationM, timeZone } = result;
    const isAdded = addPlace({ id, name, coordinates: { lat, lon }, region, elevationM, timeZone });
    if (isAdded) onAdded();
  }

  return (
    <QueryContent query={query} skeletonHeights={[60, 60, 60]} failureMessage={t('search.failed')}>
      {({ places, source }) => (
        <>
          {places.length === 0 && (
            <EmptyState icon="search" message={t('search.noResults', { query: searchText })}>
              <ChooseOnMapButton shouldReplaceScreen />
            </EmptyState>
          )}
          {places.map((result) => {
            const region = formatRegion(result, places);
            return (
              <ListRow
                key={result.id}
                title={result.name}
                subtitle={region}
                icon="location"
                hue="blue"
                accessory={
                  savedIds.includes(result.id) ? (
                    <Badge variant="tinted" hue="green" label={t('search.saved')} />
                  ) : (
                    <Icon name="add-circle" size={26} color="accentText" />
                  )
                }
                onPress={() => selectResult(result, region)}
              />
            );
          })}
          <SourceFooter source={source} />
        </>
      )}
    </QueryContent>
  );
}
