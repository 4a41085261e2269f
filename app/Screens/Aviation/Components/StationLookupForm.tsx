import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { StationMatches } from '@Components/Aviation/StationMatches';
import { ListRow } from '@Components/ListRow';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { parseStationIds } from '@Utils/stationIds';

import { useStationLookup } from '../hooks/useStationLookup';
import { StationTokenField } from './StationTokenField';

export function StationLookupForm(): ReactNode {
  const { t } = useTranslation('aviation');
  const { lookupIds, addStations, removeStation } = useStationLookup();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { stationIds, invalidTokens } = parseStationIds(text);
  const [invalidToken] = invalidTokens;
  const isIdList = invalidToken === undefined && stationIds.length > 0;

  function submitIds(submittedIds: string[]): void {
    const message = addStations(submittedIds);
    setErrorMessage(message);
    if (message) return;
    setText('');
    Keyboard.dismiss();
  }

  function submitText(): void {
    if (invalidToken === undefined) submitIds(stationIds);
    else setErrorMessage(t('lookup.invalidId', { token: invalidToken }));
  }

  return (
    <>
      <StationTokenField
        stationIds={lookupIds}
        text={text}
        errorMessage={errorMessage}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(undefined);
        }}
        onRemove={(stationId) => {
          removeStation(stationId);
          setErrorMessage(undefined);
        }}
        onSubmit={submitText}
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
