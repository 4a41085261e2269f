import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { Place } from '@Types/place';

import { PlaceSummary } from './PlaceSummary';

interface PlaceRowProps {
  place: Place;
  isSelected: boolean;
  dragHandle: ReactNode;
  onSelect: () => void;
  onEdit: () => void;
}

export function PlaceRow({
  place,
  isSelected,
  dragHandle,
  onSelect,
  onEdit,
}: PlaceRowProps): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  return (
    <View testID="place-row" style={styles.row}>
      <Touchable aria-selected={isSelected} onPress={onSelect} style={styles.summary}>
        <PlaceSummary place={place} isSelected={isSelected} />
      </Touchable>
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('editLabel', { name: place.name })}
          onPress={onEdit}
        />
        {dragHandle}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  summary: { flex: 1 },
  controls: { justifyContent: 'center' },
}));
