import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { ListRow } from '@Components/Lists/ListRow';
import { SPACING } from '@Constants/layout';
import { usePlaces } from '@Hooks/Places/usePlaces';

interface PlaceOptionsProps {
  placeId: string | null;
  /** Shown while no place is selected. */
  hint: string;
  onChange: (placeId: string) => void;
  onAddPlace: () => void;
}

export function PlaceOptions({
  placeId,
  hint,
  onChange,
  onAddPlace,
}: PlaceOptionsProps): ReactNode {
  const { t } = useTranslation(['widgets', 'places']);
  const places = usePlaces();
  return (
    <View style={{ gap: SPACING.sm }}>
      <Heading>{t('setup.place')}</Heading>
      {!places.some(({ id }) => id === placeId) && <AppText color="textSecondary">{hint}</AppText>}
      <View role="radiogroup" aria-label={t('setup.place')} style={{ gap: SPACING.sm }}>
        {places.map((place) => (
          <ListRow
            key={place.id}
            icon="location"
            hue="blue"
            title={place.name}
            subtitle={place.isCurrentLocation ? t('setup.lastAppLocation') : (place.region ?? '')}
            isSelected={place.id === placeId}
            onPress={() => onChange(place.id)}
          />
        ))}
      </View>
      <ListRow icon="add" hue="gray" title={t('places:add')} onPress={onAddPlace} />
    </View>
  );
}
