import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import { Swatch } from '@Components/Radar/Swatch';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';

export interface MapKeyEntry {
  label: string;
  strokeColor: string;
  fillColor: string;
}

/** Shows each label once. */
export function MapKey({ entries }: { entries: readonly MapKeyEntry[] }): ReactNode {
  const styles = useStyles();
  const entriesByLabel = new Map(entries.map((entry) => [entry.label, entry]));
  return (
    <WrapRow style={styles.row}>
      {[...entriesByLabel.values()].map(({ label, strokeColor, fillColor }) => (
        <View key={label} style={styles.entry}>
          <Swatch color={fillColor} borderColor={strokeColor} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </WrapRow>
  );
}

const useStyles = createStyles(() => ({
  row: { columnGap: SPACING.md },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
