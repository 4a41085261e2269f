import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, type ContentColor } from '@Components/AppText';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { TEXT_VARIANTS } from '@Constants/typography';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { FrameLoop } from '@Hooks/Radar/useFrameLoop';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import type { ImageryStatus, LayerFrames } from '@Hooks/Radar/useLayerFrames';
import { useTimeFormat } from '@Hooks/useUnits';
import type { MapFrame } from '@Types/imagery';
import { formatFrameDetail } from '@Utils/Radar/frameFormat';
import { formatDayAndTime, formatTime } from '@Utils/timeFormat';
import { MISSING_VALUE } from '@Utils/unitFormat';

import { FrameScrubber } from './FrameScrubber';
import { PlayButton, SpeedButton, StepButton } from './PlaybackButtons';
import { FLOATING_SHADOW } from './styles';

export interface LoopPlayerProps {
  imagery: LayerFrames;
  loop: FrameLoop;
  timeZone: string | undefined;
  source: string | undefined;
  /** Not interactive. It is hidden with large text, so it must also be in a sheet. */
  legend: ReactNode;
}

function getDetailColor(frame: MapFrame | undefined, status: ImageryStatus): ContentColor {
  if (status === 'delayed' || (frame && frame.state !== 'ready')) return 'orange';
  return frame?.isForecast ? 'yellow' : 'textSecondary';
}

export function LoopPlayer({
  imagery,
  loop,
  timeZone,
  source,
  legend,
}: LoopPlayerProps): ReactNode {
  const { t } = useTranslation(['radar', 'common']);
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompactLayout();
  const timeFormat = useTimeFormat(timeZone);
  const deviceTimeFormat = useTimeFormat();
  const now = useNow();
  // Not `fetchedAt`, which stays current while a provider publishes no new image.
  const updatedAt = imagery.newestObservedFrame?.time;
  const time = loop.frame ? formatTime(loop.frame.time, timeFormat) : MISSING_VALUE;
  const isListLoading = !loop.frame && imagery.status === 'loading';
  const detail = isListLoading ? t('loop.loading') : formatFrameDetail(loop.frame, now);
  const frameDescription = t('loop.frame', { time, detail });

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <PlayButton loop={loop} />
        <View testID="frame-time" style={styles.frameTime}>
          <AppText variant={isLargeText ? 'captionStrong' : 'heading'} numberOfLines={1}>
            {time}
          </AppText>
          <AppText
            variant={isLargeText ? 'axis' : 'caption'}
            color={getDetailColor(loop.frame, imagery.status)}
            numberOfLines={1}
          >
            {detail}
          </AppText>
        </View>
        {!isCompact && (
          <>
            <StepButton loop={loop} step={-1} />
            <StepButton loop={loop} step={1} />
            <SpeedButton />
          </>
        )}
      </View>
      {isCompact ? (
        <View style={styles.row}>
          <StepButton loop={loop} step={-1} />
          <FrameScrubber loop={loop} frameDescription={frameDescription} style={styles.inline} />
          <StepButton loop={loop} step={1} />
          <SpeedButton />
        </View>
      ) : (
        <FrameScrubber loop={loop} frameDescription={frameDescription} style={styles.overLegend} />
      )}
      {!isLargeText && legend}
      <WrapRow variant="justified" style={styles.footer}>
        {source !== undefined && (
          <AppText variant="axis" color="textSecondary" style={isLargeText && styles.cappedSource}>
            {t('common:states.unofficialSource', { source })}
          </AppText>
        )}
        {updatedAt !== undefined && !isCompact && (
          <AppText variant="axis" color="textSecondary">
            {t('common:states.updated', {
              time: formatDayAndTime(updatedAt, now, deviceTimeFormat),
            })}
          </AppText>
        )}
      </WrapRow>
    </View>
  );
}

const SCRUBBER_OVERLAP = 20;

const useStyles = createStyles(({ colors, outline }) => ({
  panel: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm + 2,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
    ...outline,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  frameTime: { flex: 1, paddingLeft: SPACING.md },
  inline: { flex: 1 },
  // The touch area extends over the legend, which keeps the player slim.
  overLegend: { paddingBottom: SCRUBBER_OVERLAP, marginBottom: -SCRUBBER_OVERLAP, zIndex: 1 },
  footer: { minHeight: TEXT_VARIANTS.axis.lineHeight, marginTop: 2 },
  // A larger size would wrap over the map. The legend sheet has the source at the user's size.
  cappedSource: TEXT_VARIANTS.body,
}));
