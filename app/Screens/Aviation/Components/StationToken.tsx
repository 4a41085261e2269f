import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface StationTokenProps {
  stationId: string;
  onRemove: () => void;
}

export function StationToken({ stationId, onRemove }: StationTokenProps): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('lookup.remove', { stationId })}
      onPress={onRemove}
      style={styles.touchArea}
    >
      <View style={styles.token}>
        <AppText variant="mono">{stationId}</AppText>
        <Icon name="close" size={14} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  touchArea: { justifyContent: 'center', paddingVertical: SPACING.xs },
  token: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    ...outline,
  },
}));
