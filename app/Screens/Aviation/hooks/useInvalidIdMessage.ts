import { useTranslation } from 'react-i18next';

import { useStationSearchQuery } from '@Api/stationSearchQuery';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@Constants/limits';
import { parseStationIds } from '@Utils/stationIds';

/**
 * Returns an error for a mistyped ID list, and none for a name. "new york" and "kmci kjf" both have
 * one well-formed ID, so the search decides: a name has matches, and none of them is a typed ID.
 */
export function useInvalidIdMessage(submittedText: string): string | undefined {
  const { t } = useTranslation('aviation');
  const { stationIds, invalidTokens } = parseStationIds(submittedText);
  const [token] = invalidTokens;
  const isSearchable =
    submittedText.length >= MIN_SEARCH_LENGTH && submittedText.length <= MAX_SEARCH_LENGTH;
  const { data, isOffline } = useStationSearchQuery(submittedText, { isEnabled: isSearchable });

  const matches = data?.stations ?? [];
  const isPending = !data && !isOffline;
  const hasNameMatch = matches.length > 0 && !matches.some(({ icao }) => stationIds.includes(icao));
  const canBeName = isSearchable && (stationIds.length === 0 || isPending || hasNameMatch);
  return token === undefined || canBeName ? undefined : t('lookup.invalidId', { token });
}
