import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { StationMatches } from '@Components/Aviation/StationMatches';
import { ListRow } from '@Components/ListRow';
import { TextField } from '@Components/TextField';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { parseStationIds } from '@Utils/stationIds';

import { useInvalidIdMessage } from '../hooks/useInvalidIdMessage';
import { useStationLookup } from '../hooks/useStationLookup';
import { StationToken } from './StationToken';

export function StationLookupForm(): ReactNode {
  const { t } = useTranslation('aviation');
  const { lookupIds, addStations, removeStation } = useStationLookup();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [submittedText, setSubmittedText] = useState('');
  const invalidIdMessage = useInvalidIdMessage(submittedText);
  const { stationIds, invalidTokens } = parseStationIds(text);
  const isIdList = invalidTokens.length === 0 && stationIds.length > 0;

  function changeText(nextText: string): void {
    setText(nextText);
    setSubmittedText('');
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
    if (invalidTokens.length === 0) return submitIds(stationIds);
    setSubmittedText(text.trim());
    Keyboard.dismiss();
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
        errorMessage={errorMessage ?? invalidIdMessage}
        onChangeText={changeText}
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
