import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { StationMatches } from '@Components/Aviation/StationMatches';
import { ListRow } from '@Components/ListRow';
import { TextField } from '@Components/TextField';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { MIN_SEARCH_LENGTH } from '@Constants/limits';
import { parseStationIds } from '@Utils/stationIds';

import { useStationLookup } from '../hooks/useStationLookup';
import { StationToken } from './StationToken';

export function StationLookupForm(): ReactNode {
  const { t } = useTranslation('aviation');
  const { lookupIds, addStations, removeStation } = useStationLookup();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { stationIds, invalidTokens } = parseStationIds(text);
  const [invalidToken] = invalidTokens;
  const isIdList = invalidToken === undefined && stationIds.length > 0;
  const isSearchText = stationIds.length === 0 && text.trim().length >= MIN_SEARCH_LENGTH;

  function submitIds(submittedIds: string[]): void {
    const message = addStations(submittedIds);
    setErrorMessage(message);
    if (message) return;
    setText('');
    Keyboard.dismiss();
  }

  function submitText(): void {
    if (invalidToken === undefined) submitIds(stationIds);
    else if (isSearchText) Keyboard.dismiss();
    else setErrorMessage(t('lookup.invalidId', { token: invalidToken }));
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
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitText}
      />
      {isIdList && stationIds.length <= MAX_LOOKUP_STATION_COUNT && (
        <ListRow
          icon="search"
          title={t('lookup.submit', { stationIds: stationIds.join(', ') })}
          onPress={submitText}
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
