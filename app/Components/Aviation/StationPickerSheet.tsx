import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { SearchField } from '@Components/Forms/SearchField';
import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { SPACING } from '@Constants/layout';
import { useStoreState } from '@Contexts/useStore';
import { useStationNameCheck } from '@Hooks/Aviation/useStationNameCheck';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { aviationStore } from '@Stores/aviationStore';
import { isStationId } from '@Utils/Aviation/stationIds';

import { NearestStations } from './NearestStations';
import { StationMatches } from './StationMatches';
import { StationRow, type StationSelectionProps } from './StationRow';

type StationPickerProps = PropsWithChildren<StationSelectionProps>;

function StationSuggestions({ children, ...selectionProps }: StationPickerProps): ReactNode {
  const { t } = useTranslation('aviation');
  const place = useSelectedPlace();
  const favourites = useStoreState(aviationStore, (state) => state.favourites);
  const favouriteIds = favourites.map(({ icao }) => icao);
  return (
    <>
      {children}
      {favourites.length > 0 && (
        <ListSection title={t('favourites.title')}>
          {favourites.map((station) => (
            <StationRow key={station.icao} station={station} {...selectionProps} />
          ))}
        </ListSection>
      )}
      {place && <NearestStations place={place} excludedIds={favouriteIds} {...selectionProps} />}
    </>
  );
}

function StationPicker({ children, selectedId, onSelect }: StationPickerProps): ReactNode {
  const { t } = useTranslation('aviation');
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const { checkText, cancelCheck } = useStationNameCheck();
  const typedId = text.trim().toUpperCase();
  const isSearching = typedId !== '';
  const selectionProps = { selectedId, onSelect: selectStation };

  function changeText(nextText: string): void {
    cancelCheck();
    setText(nextText);
  }

  function selectStation(stationId: string): void {
    cancelCheck();
    onSelect(stationId);
  }

  function selectTypedId(): void {
    if (isStationId(typedId)) selectStation(typedId);
  }

  return (
    // A full-height sheet keeps the field and the first matches above the keyboard.
    <View style={{ minHeight: height, gap: SPACING.sm }}>
      <SearchField
        label={t('picker.searchLabel')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => checkText(text, selectTypedId)}
      />
      {isStationId(typedId) && (
        <ListRow
          icon="airplane"
          title={t('picker.useId', { stationId: typedId })}
          onPress={selectTypedId}
        />
      )}
      <StationMatches text={text} isOptional={isStationId(typedId)} {...selectionProps} />
      {!isSearching && <StationSuggestions {...selectionProps}>{children}</StationSuggestions>}
    </View>
  );
}

/** Search, favourites and nearest stations. `children` are further options, shown first. */
export function StationPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...pickerProps
}: SheetVisibility & StationPickerProps): ReactNode {
  const { t } = useTranslation('aviation');

  function selectAndClose(stationId: string): void {
    Keyboard.dismiss();
    onClose();
    onSelect(stationId);
  }

  return (
    <Sheet title={t('picker.title')} isOpen={isOpen} onClose={onClose}>
      <StationPicker {...pickerProps} onSelect={selectAndClose} />
    </Sheet>
  );
}
