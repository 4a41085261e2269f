import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@Components/Controls/TextLink';
import { SearchField } from '@Components/Forms/SearchField';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { ChooseOnMapButton } from '@Components/Places/ChooseOnMapButton';
import { CurrentLocationButton } from '@Components/Places/CurrentLocationButton';
import { EmptyState } from '@Components/States/EmptyState';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@Constants/limits';
import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import { useDebouncedValue } from '@Hooks/useDebouncedValue';
import { settingsStore } from '@Stores/settingsStore';
import type { ScreenProps } from '@Types/navigation';

import { SearchResults } from './Components/SearchResults';

function isSearchable(text: string): boolean {
  return text.replace(/[\s,]/g, '').length >= MIN_SEARCH_LENGTH && text.length <= MAX_SEARCH_LENGTH;
}

export function PlaceSearch({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const { system } = useServices();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const isTooLong = text.trim().length > MAX_SEARCH_LENGTH;
  const locationFailure = route.params?.locationFailure;
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);

  function closeScreen(): void {
    // During first run, the navigator replaces this screen with the Dashboard. A position can also
    // arrive after the user has left.
    if (isFirstRunComplete && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('add')}>
      <SearchField
        autoFocus
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        errorMessage={isTooLong ? t('search.tooLong', { max: MAX_SEARCH_LENGTH }) : undefined}
        value={text}
        onChangeText={setText}
      />
      {locationFailure && text === '' && (
        <Notice isActionResult icon="navigate" message={t(`location.${locationFailure}`)}>
          <TextLink label={t('common:actions.openSettings')} onPress={system.openAppSettings} />
        </Notice>
      )}
      {isSearchable(searchText) ? (
        <SearchResults searchText={searchText} onAdded={closeScreen} />
      ) : (
        <EmptyState isCompact icon="earth" hue="blue" message={t('search.prompt')}>
          <CurrentLocationButton variant="secondary" onAdded={closeScreen} />
          <ChooseOnMapButton shouldReplaceScreen />
        </EmptyState>
      )}
    </Screen>
  );
}
