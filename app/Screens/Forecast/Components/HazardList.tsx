import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';
import type { Hazard } from '@Utils/Forecast/hazards';

const ICONS: Record<Hazard['kind'], IconName> = {
  storms: 'thunderstorm',
  ice: 'warning',
  snow: 'snow',
  gusts: 'flag',
  heat: 'flame',
  cold: 'thermometer',
};

export function HazardList({ hazards }: { hazards: Hazard[] }): ReactNode {
  const styles = useStyles();
  if (hazards.length === 0) return null;
  return (
    <View style={styles.list}>
      {hazards.map(({ kind, sentence }) => (
        <View key={kind} style={styles.row}>
          <Icon name={ICONS[kind]} size={15} color="orange" />
          <AppText variant="captionStrong">{sentence}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ hues, outline, isLargeText }) => ({
  list: {
    gap: isLargeText ? SPACING.sm : 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: hues.orange.tint,
    ...outline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
