import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type ContentColor } from '@Components/AppText';
import { formatGroupedNumber } from '@Utils/numberInput';
import { MISSING_VALUE } from '@Utils/unitFormat';

import { useStyles } from '../styles';

interface ResultValueProps {
  label: string;
  value: number | undefined;
  unit: string;
  maxDecimalCount?: number;
  detail?: string;
  color?: ContentColor;
}

export function ResultValue({
  label,
  value,
  unit,
  maxDecimalCount,
  detail,
  color,
}: ResultValueProps): ReactNode {
  const styles = useStyles();
  const valueText =
    value === undefined ? MISSING_VALUE : formatGroupedNumber(value, maxDecimalCount);
  return (
    <View
      accessible
      aria-label={[label, `${valueText} ${unit}`, detail].filter(Boolean).join(', ')}
      aria-live="polite"
      style={styles.result}
    >
      <AppText variant="caption" color={color ?? 'textSecondary'} style={styles.centeredText}>
        {label}
      </AppText>
      <AppText variant="display" color={color} style={styles.centeredText}>
        {valueText}
        <AppText variant="label" color={color}>
          {' '}
          {unit}
        </AppText>
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.centeredText}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
