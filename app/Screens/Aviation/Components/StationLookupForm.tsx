import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStationSearchQuery } from '@Api/Aviation/stationSearchQuery';
import { StationMatches } from '@Components/Aviation/StationMatches';
import { TextField } from '@Components/Forms/TextField';
import { ListRow } from '@Components/Lists/ListRow';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@Constants/limits';
import { useStationNameCheck } from '@Hooks/Aviation/useStationNameCheck';
import { useDebouncedValue } from '@Hooks/useDebouncedValue';
import type { StationSearch } from '@Types/aviation';
import { isAirportCode, parseStationIds } from '@Utils/Aviation/stationIds';

import { useStationLookup } from '../hooks/useStationLookup';
import { StationToken } from './StationToken';

interface StationLookupFormProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function StationLookupForm({ text, onChangeText }: StationLookupFormProps): ReactNode {
  const { t } = useTranslation('aviation');
  const { lookupIds, addStations, removeStation } = useStationLookup();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { checkText, cancelCheck } = useStationNameCheck();
  const searchText = useDebouncedValue(text.trim());
  const { data: typedSearch } = useStationSearchQuery(searchText, {
    isEnabled: searchText.length >= MIN_SEARCH_LENGTH && searchText.length <= MAX_SEARCH_LENGTH,
  });
  const { stationIds, invalidTokens } = parseStationIds(text, typedSearch?.stationIdsByCode);
  const isIdList = invalidTokens.length === 0 && stationIds.length > 0;

  function changeText(nextText: string): void {
    onChangeText(nextText);
    cancelCheck();
    setErrorMessage(undefined);
  }

  function submitIds(submittedIds: string[]): void {
    const message = addStations(submittedIds);
    setErrorMessage(message);
    if (message) return;
    changeText('');
    Keyboard.dismiss();
  }

  function submitIdList(search?: StationSearch): void {
    const parsed = parseStationIds(text, search?.stationIdsByCode);
    const [token] = parsed.invalidTokens;
    const total = parsed.stationIds.length + parsed.invalidTokens.length;
    const max = MAX_LOOKUP_STATION_COUNT;
    if (token === undefined) submitIds(parsed.stationIds);
    else if (!isAirportCode(token)) setErrorMessage(t('lookup.invalidId', { token }));
    else if (total > max) setErrorMessage(t('lookup.tooMany', { max, total }));
    else setErrorMessage(t(search ? 'lookup.unknownCode' : 'lookup.unresolvedCode', { token }));
  }

  function submitText(): void {
    Keyboard.dismiss();
    checkText(text, submitIdList);
  }

  return (
    <>
      <TextField
        isLabelHidden
        icon="search"
        label={t('lookup.label')}
        placeholder={t(lookupIds.length > 0 ? 'lookup.addStation' : 'search.placeholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        submitBehavior="submit"
        tokens={lookupIds.map((stationId) => (
          <StationToken
            key={stationId}
            stationId={stationId}
            onRemove={() => {
              removeStation(stationId);
              setErrorMessage(undefined);
            }}
          />
        ))}
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      {isIdList && stationIds.length <= MAX_LOOKUP_STATION_COUNT && (
        <ListRow
          icon="search"
          title={t('lookup.submit', { stationIds: stationIds.join(', ') })}
          onPress={() => submitIds(stationIds)}
        />
      )}
      {/* "Salt Lake City" is also a list of three IDs, so the name search always runs. */}
      <StationMatches
        text={text}
        isOptional={isIdList}
        onSelect={(stationId) => submitIds([stationId])}
      />
    </>
  );
}
