import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStationSearchQuery } from '@Api/Aviation/stationSearchQuery';
import { TextLink } from '@Components/Controls/TextLink';
import { ListSection } from '@Components/Lists/ListSection';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@Constants/limits';
import { useDebouncedValue } from '@Hooks/useDebouncedValue';
import { formatFailure } from '@Utils/requestFailure';

import { Notice } from '../Notice';
import { Skeleton } from '../States/Skeleton';
import { StationRow, type StationSelectionProps } from './StationRow';

interface StationMatchesProps extends StationSelectionProps {
  text: string;
  /** `text` is usable without a match, so an empty or failed search shows nothing. */
  isOptional: boolean;
}

function MatchList({ text, isOptional, ...selectionProps }: StationMatchesProps): ReactNode {
  const { t } = useTranslation(['aviation', 'common']);
  const query = useStationSearchQuery(text);
  const { data, isOffline, refetch } = query;

  if (data && data.stations.length > 0) {
    return (
      <ListSection title={t('search.matches')}>
        {data.stations.map((station) => (
          <StationRow
            key={station.icao}
            station={station}
            detail={station.region}
            {...selectionProps}
          />
        ))}
      </ListSection>
    );
  }
  if (isOptional) return null;
  if (data) return <Notice icon="search" hue="gray" message={t('search.noMatches', { text })} />;
  if (!isOffline) return <Skeleton heights={[58]} />;
  const cause = formatFailure(query, t('search.offline'));
  return (
    <Notice icon="cloud-offline-outline" message={t('search.failed', { cause })}>
      <TextLink label={t('common:actions.retry')} onPress={refetch} />
    </Notice>
  );
}

/** The stations whose name or code matches `text`. */
export function StationMatches({ text, ...listProps }: StationMatchesProps): ReactNode {
  const { t } = useTranslation('places');
  const searchText = useDebouncedValue(text.trim());
  if (Math.min(text.trim().length, searchText.length) < MIN_SEARCH_LENGTH) return null;
  if (searchText.length > MAX_SEARCH_LENGTH) {
    return <Notice message={t('search.tooLong', { max: MAX_SEARCH_LENGTH })} />;
  }
  return <MatchList text={searchText} {...listProps} />;
}
