import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useAddCurrentLocation } from '@Hooks/Places/useAddCurrentLocation';
import { usePlaceDescription } from '@Hooks/Places/usePlaces';
import type { PlaceRecord } from '@Stores/placesStore';

/** The current-location place while no position is stored. A press requests one. */
export function UnlocatedSummary({ record }: { record: PlaceRecord }): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const describePlace = usePlaceDescription();
  const { isLocating, addCurrentLocation } = useAddCurrentLocation();
  return (
    <Touchable aria-busy={isLocating} onPress={addCurrentLocation} style={styles.summary}>
      <AppText variant="heading">{record.name}</AppText>
      <AppText variant="caption" color="textSecondary">
        {isLocating ? t('locating') : describePlace(record)}
      </AppText>
      <AppText variant="label" color="accentText">
        {t('useMyLocation')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  summary: { flex: 1, justifyContent: 'center', gap: SPACING.xs, padding: SPACING.md },
}));
