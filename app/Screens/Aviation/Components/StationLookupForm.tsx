import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { StationMatches } from '@Components/Aviation/StationMatches';
import { TextField } from '@Components/Forms/TextField';
import { ListRow } from '@Components/Lists/ListRow';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { MIN_SEARCH_LENGTH } from '@Constants/limits';
import { useStationNameCheck } from '@Hooks/Aviation/useStationNameCheck';
import { parseStationIds } from '@Utils/Aviation/stationIds';

import { useStationLookup } from '../hooks/useStationLookup';
import { StationToken } from './StationToken';

/** The search results replace `children` while text is typed. */
export function StationLookupForm({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('aviation');
  const { lookupIds, addStations, removeStation } = useStationLookup();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { checkText, cancelCheck } = useStationNameCheck();
  const { stationIds, invalidTokens } = parseStationIds(text);
  const isIdList = invalidTokens.length === 0 && stationIds.length > 0;

  function changeText(nextText: string): void {
    setText(nextText);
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

  function submitText(): void {
    const [token] = invalidTokens;
    Keyboard.dismiss();
    checkText(text, () => {
      if (token === undefined) submitIds(stationIds);
      else setErrorMessage(t('lookup.invalidId', { token }));
    });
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
      {text.trim().length < MIN_SEARCH_LENGTH && children}
    </>
  );
}
