import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText, type ContentColor } from '@Components/AppText';
import { Chip } from '@Components/Controls/Chip';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet } from '@Components/Overlays/Sheet';
import { RADIUS, SPACING } from '@Constants/layout';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useStore } from '@Contexts/useStore';
import { useAddCurrentLocation } from '@Hooks/Places/useAddCurrentLocation';
import {
  usePlaceDescription,
  usePlaceRecords,
  usePlaces,
  useSelectedPlace,
} from '@Hooks/Places/usePlaces';
import { CURRENT_LOCATION_ID, placesStore } from '@Stores/placesStore';

interface PlaceSwitcherProps {
  variant?: 'pill' | 'title';
  color?: ContentColor;
}

/** Shows the selected place and opens a sheet that selects another. */
export function PlaceSwitcher({ variant = 'pill', color }: PlaceSwitcherProps): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const { textScale } = useTheme();
  const maxWidth = Math.max(160 * textScale, useWindowDimensions().width * 0.4);
  const navigation = useNavigation();
  const store = useStore(placesStore);
  const records = usePlaceRecords();
  const places = usePlaces();
  const { addCurrentLocation } = useAddCurrentLocation();
  const selectedPlace = useSelectedPlace();
  const describePlace = usePlaceDescription();
  const [isOpen, setIsOpen] = useState(false);
  if (!selectedPlace) return null;

  function selectPlace(selectedId: string): void {
    setIsOpen(false);
    const hasPosition = places.some(({ id }) => id === selectedId);
    if (hasPosition) store.setState({ selectedId });
    else void addCurrentLocation();
  }

  function openScreen(name: 'Places' | 'PlaceSearch'): void {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <Touchable
        aria-label={t('switchLabel', { name: selectedPlace.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, variant === 'pill' && [styles.pill, { maxWidth }]]}
      >
        {selectedPlace.isCurrentLocation && <Icon name="navigate" size={16} color={color} />}
        <AppText numberOfLines={1} variant={variant === 'pill' ? 'label' : 'title'} color={color}>
          {selectedPlace.name}
        </AppText>
        <Icon name="chevron-down" size={18} color={color} />
      </Touchable>
      <Sheet title={t('switchTitle')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <WrapRow variant="chips">
          {records.length < MAX_PLACE_COUNT && (
            <Chip icon="add" label={t('add')} onPress={() => openScreen('PlaceSearch')} />
          )}
          <Chip icon="create-outline" label={t('manage')} onPress={() => openScreen('Places')} />
        </WrapRow>
        {records.map((place) => (
          <ListRow
            key={place.id}
            title={place.name}
            subtitle={describePlace(place)}
            icon={place.id === CURRENT_LOCATION_ID ? 'navigate' : 'location'}
            hue="blue"
            isSelected={place.id === selectedPlace.id}
            onPress={() => selectPlace(place.id)}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  pill: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    ...outline,
  },
}));
