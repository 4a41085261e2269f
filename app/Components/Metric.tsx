import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText, type ContentColor } from './AppText';

interface MetricProps {
  label: string;
  value: string;
  color?: ContentColor;
  labelColor?: ContentColor;
  style?: StyleProp<ViewStyle>;
}

export function Metric({
  label,
  value,
  color,
  labelColor = 'textSecondary',
  style,
}: MetricProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}, ${value}`} style={[styles.metric, style]}>
      <AppText variant="caption" color={labelColor}>
        {label}
      </AppText>
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
    </View>
  );
}

/** Lays metrics out in a row that wraps when the text is large. */
export function MetricRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles(() => ({
  metric: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
}));
