import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { PlaceRecord } from '@Stores/placesStore';
import type { Place } from '@Types/place';

import { PlaceSummary } from './PlaceSummary';
import { UnlocatedSummary } from './UnlocatedSummary';

interface PlaceRowProps {
  record: PlaceRecord;
  /** Undefined while `record` has no position. */
  place: Place | undefined;
  isSelected: boolean;
  dragHandle: ReactNode;
  onSelect: () => void;
  onEdit: () => void;
}

export function PlaceRow({
  record,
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
      {place ? (
        <Touchable aria-selected={isSelected} onPress={onSelect} style={styles.summary}>
          <PlaceSummary place={place} isSelected={isSelected} />
        </Touchable>
      ) : (
        <UnlocatedSummary record={record} />
      )}
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('editLabel', { name: record.name })}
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
