import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Card } from '@Components/Layout/Card';
import { STEP_ACTIONS } from '@Constants/accessibility';
import { RADIUS, SPACING } from '@Constants/layout';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@Constants/limits';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import { formatPercent } from '@Utils/unitFormat';

const SCALES = [MIN_TEXT_SCALE, 1.15, 1.3, 1.5, 1.75, MAX_TEXT_SCALE];

interface TextScaleStepperProps {
  value: number;
  onChange: (scale: number) => void;
}

export function TextScaleStepper({ value, onChange }: TextScaleStepperProps): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { system } = useServices();
  const smallerScale = SCALES.filter((scale) => scale < value).pop();
  const largerScale = SCALES.find((scale) => scale > value);
  const valueText = formatPercent(value * 100);

  function selectScale(scale: number | undefined): void {
    if (scale === undefined) return;
    system.playSelectionHaptic();
    onChange(scale);
  }

  return (
    <Card style={styles.stepper}>
      <IconButton
        variant="accent"
        icon="remove"
        label={t('textSize.smaller')}
        isDisabled={smallerScale === undefined}
        onPress={() => selectScale(smallerScale)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('textSize.title')}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectScale(nativeEvent.actionName === 'increment' ? largerScale : smallerScale)
        }
        style={styles.gauge}
      >
        <AppText variant="title">{valueText}</AppText>
        <View style={styles.steps}>
          {SCALES.map((scale) => (
            <View key={scale} style={[styles.step, scale <= value && styles.filledStep]} />
          ))}
        </View>
      </View>
      <IconButton
        variant="accent"
        icon="add"
        label={t('textSize.larger')}
        isDisabled={largerScale === undefined}
        onPress={() => selectScale(largerScale)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  gauge: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  steps: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised },
  filledStep: { backgroundColor: colors.accentText },
}));
