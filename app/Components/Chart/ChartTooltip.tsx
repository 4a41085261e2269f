import { type ReactNode, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { ScrollRevealContext } from '@Hooks/useScrollReveal';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { HourDetails } from './useHourDetails';

interface ChartTooltipProps {
  details: HourDetails;
  /** Covers the icons above the plot. Otherwise the tooltip follows the chart. */
  isOverlay: boolean;
  onClose: () => void;
}

export function ChartTooltip({ details, isOverlay, onClose }: ChartTooltipProps): ReactNode {
  const { t } = useTranslation('forecast');
  const styles = useStyles();
  const scrollReveal = useContext(ScrollRevealContext);
  const tooltipRef = useRef<HostInstance>(null);
  return (
    <View
      ref={tooltipRef}
      testID="chart-tooltip"
      onLayout={() => scrollReveal?.revealElement(tooltipRef.current)}
      style={isOverlay ? styles.overlay : styles.block}
    >
      <Touchable
        accessibilityHint={t('chart.tooltip.hint')}
        onPress={onClose}
        style={styles.tooltip}
      >
        <View style={styles.titleRow}>
          <AppText variant="captionStrong" color="onAccent">
            {details.title}
          </AppText>
          <Icon name="close" size={16} color="onTabBarInactive" />
        </View>
        <AppText variant="axis" color="onAccent">
          {details.metrics.join(isOverlay ? ' · ' : '\n')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  overlay: { position: 'absolute', top: -SPACING.sm, right: -SPACING.sm, left: -SPACING.sm },
  block: { marginTop: SPACING.sm, marginHorizontal: -SPACING.sm },
  tooltip: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.onFill,
    ...outline,
  },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
}));
