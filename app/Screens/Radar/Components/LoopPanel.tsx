import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { WrapRow } from '@Components/Layout/WrapRow';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { Imagery } from '@Hooks/Radar/useImagery';
import { useTimeFormat } from '@Hooks/useUnits';
import { formatAge, formatTime } from '@Utils/timeFormat';
import { MISSING_VALUE } from '@Utils/unitFormat';

import type { FrameLoop } from '../hooks/useFrameLoop';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { FLOATING_SHADOW, MAX_PANEL_WIDTH } from '../styles';
import { FrameScrubber } from './FrameScrubber';
import { CompactLegend } from './Legend';
import { PlaybackButtons } from './PlaybackButtons';

interface LoopPanelProps {
  imagery: Imagery;
  loop: FrameLoop;
  timeZone: string | undefined;
}

export function LoopPanel({ imagery, loop, timeZone }: LoopPanelProps): ReactNode {
  const { t } = useTranslation(['radar', 'common']);
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompactLayout();
  const now = useNow();
  const timeFormat = useTimeFormat(timeZone);
  const detailVariant = isLargeText ? 'axis' : 'caption';
  const { layer, status, framesQuery } = imagery;
  const time = loop.frame ? formatTime(loop.frame.time, timeFormat) : MISSING_VALUE;
  const isIncomplete = loop.frame !== undefined && loop.frame.state !== 'ready';
  const detail =
    loop.frame?.state === 'ready'
      ? formatAge(loop.frame.time, now)
      : t(loop.frame?.state === 'loading' ? 'loop.loading' : 'loop.noImage');

  return (
    <View style={styles.panel}>
      <View style={styles.controls}>
        <View testID="frame-time" style={styles.frameTime}>
          <AppText variant={isLargeText ? 'captionStrong' : 'heading'}>{time}</AppText>
          <AppText
            variant={detailVariant}
            color={status === 'delayed' || isIncomplete ? 'orange' : 'textSecondary'}
          >
            {detail}
          </AppText>
        </View>
        <PlaybackButtons loop={loop} />
      </View>
      <FrameScrubber loop={loop} frameDescription={t('loop.frame', { time, detail })} />
      {/* In the compact layout, the legend and the update time are only in the legend sheet. */}
      {layer && !isCompact && <CompactLegend layer={layer} />}
      <WrapRow variant="justified" style={!isCompact && styles.footer}>
        {layer && (
          <AppText variant={detailVariant} color="textSecondary">
            {t('common:states.unofficialSource', { source: layer.source })}
          </AppText>
        )}
        {framesQuery.data && !isCompact && <UpdateStatus query={framesQuery} />}
      </WrapRow>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
    ...outline,
  },
  controls: isLargeText ? { gap: SPACING.xs } : { flexDirection: 'row', alignItems: 'center' },
  frameTime: isLargeText
    ? { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' }
    : { flex: 1 },
  footer: { paddingTop: SPACING.sm },
}));
