import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';

import { PlaceSheet } from './PlaceSheet';

interface PlaceSwitcherProps {
  variant?: 'pill' | 'title';
}

/** Shows the selected place and opens a sheet that selects another. */
export function PlaceSwitcher({ variant = 'pill' }: PlaceSwitcherProps): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const { textScale } = useTheme();
  const maxWidth = Math.max(160 * textScale, useWindowDimensions().width * 0.4);
  const selectedPlace = useSelectedPlace();
  const [isOpen, setIsOpen] = useState(false);
  if (!selectedPlace) return null;

  return (
    <>
      <Touchable
        aria-label={t('switchLabel', { name: selectedPlace.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, variant === 'pill' && [styles.pill, { maxWidth }]]}
      >
        {selectedPlace.isCurrentLocation && <Icon name="navigate" size={16} />}
        <AppText numberOfLines={1} variant={variant === 'pill' ? 'label' : 'title'}>
          {selectedPlace.name}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <PlaceSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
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
