import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useResourcesQuery } from '@Api/Resources/resourcesQuery';
import { Notice } from '@Components/Notice';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import type { ApiSchemas } from '@Types/api';
import type { Place } from '@Types/place';

import { useFlightLinks } from '../hooks/useFlightLinks';
import { CameraSection } from './CameraSection';
import { ProviderLinkRow } from './ProviderLinkRow';
import { RadioStationRow } from './RadioStationRow';
import { ResourceSection } from './ResourceSection';

interface ResourceListProps {
  place: Place;
  resources: ApiSchemas['Resources'];
  isStale: boolean;
}

function ResourceList({ place, resources, isStale }: ResourceListProps): ReactNode {
  const { t } = useTranslation('resources');
  const { radioStations, unavailableSections } = resources;
  const flightLinks = useFlightLinks(place, resources);
  const hasCameras = resources.cameras.length > 0 || resources.faaCameraUrl !== null;
  const hasItems = radioStations.length > 0 || flightLinks.length > 0 || hasCameras;

  if (!hasItems && unavailableSections.length === 0) {
    return <EmptyState icon="radio" hue="pink" message={t('empty')} detail={t('emptyDetail')} />;
  }
  return (
    <>
      {unavailableSections.includes('radio') && <Notice message={t('radio.unavailable')} />}
      {radioStations.length > 0 && (
        <ResourceSection title={t('radio.title')}>
          {radioStations.map((station) => (
            <RadioStationRow key={station.callSign} station={station} isStale={isStale} />
          ))}
        </ResourceSection>
      )}
      {flightLinks.length > 0 && (
        <ResourceSection title={t('flights.title')}>
          {flightLinks.map((link) => (
            <ProviderLinkRow key={link.url} {...link} />
          ))}
        </ResourceSection>
      )}
      {hasCameras && <CameraSection resources={resources} />}
      {unavailableSections.includes('cameras') && <Notice message={t('cameras.unavailable')} />}
      {hasItems && <Notice hue="gray" message={t('providerNote')} />}
    </>
  );
}

export function PlaceResources({ place }: { place: Place }): ReactNode {
  const query = useResourcesQuery(place);
  return (
    <>
      <OutdatedStatus query={query} />
      <OutdatedPositionNotice place={place} />
      <QueryContent query={query} skeletonHeights={[124, 72, 72, 72, 200]}>
        {(resources) => (
          <>
            <ResourceList place={place} resources={resources} isStale={query.isStale} />
            <SourceFooter source={resources.source} query={query} />
          </>
        )}
      </QueryContent>
    </>
  );
}
