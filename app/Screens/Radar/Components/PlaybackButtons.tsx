import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { LOOP_SPEEDS } from '@Constants/imagery';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { radarStore } from '@Stores/radarStore';

import type { FrameLoop } from '../hooks/useFrameLoop';

export function PlaybackButtons({ loop }: { loop: FrameLoop }): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'loop' });
  const styles = useStyles();
  const store = useStore(radarStore);
  const speed = useStoreState(radarStore, (state) => state.speed);
  const nextSpeed = LOOP_SPEEDS[LOOP_SPEEDS.indexOf(speed) + 1] ?? LOOP_SPEEDS[0];
  const isDisabled = loop.frames.length < 2;
  const playbackAction = loop.isPlaying && !isDisabled ? 'pause' : 'play';
  const stepProps = { variant: 'plain', color: 'textPrimary', isDisabled } as const;

  return (
    <View style={styles.row}>
      <IconButton
        {...stepProps}
        icon="play-skip-back"
        label={t('previous')}
        onPress={() => loop.selectFrame(loop.frameIndex - 1)}
      />
      <IconButton
        variant="accent"
        icon={playbackAction}
        label={t(playbackAction)}
        isDisabled={isDisabled}
        onPress={loop.togglePlayback}
        style={styles.playButton}
      />
      <IconButton
        {...stepProps}
        icon="play-skip-forward"
        label={t('next')}
        onPress={() => loop.selectFrame(loop.frameIndex + 1)}
      />
      <Touchable
        aria-label={t('speedLabel', { speed })}
        onPress={() => store.setState({ speed: nextSpeed })}
        style={styles.speedButton}
      >
        <AppText variant="captionStrong">{t('speed', { speed })}</AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  playButton: { width: 48, height: 48 },
  speedButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    ...outline,
  },
}));
