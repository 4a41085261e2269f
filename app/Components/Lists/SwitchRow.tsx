import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@Components/Icon';
import { RADIUS, TRANSITION_DURATION_MS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { RowFrame } from './RowFrame';
import type { RowLabelProps } from './RowLabel';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. It is drawn from tokens, so that high contrast applies to it. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...labelProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));
  return (
    <RowFrame
      {...labelProps}
      role="switch"
      aria-label={labelProps.title}
      accessibilityHint={labelProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]}>
          {value && <Icon isFixedSize name="checkmark" size={16} color="accent" />}
        </Animated.View>
      </View>
    </RowFrame>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  track: {
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: {
    borderColor: outline.borderColor ?? colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: THUMB_TRAVEL,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
