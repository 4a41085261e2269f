import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { LOOP_SPEEDS } from '@Constants/imagery';
import { SPACING } from '@Constants/layout';
import { useStore, useStoreState } from '@Contexts/useStore';
import type { FrameLoop } from '@Hooks/Radar/useFrameLoop';
import { radarStore } from '@Stores/radarStore';

const BUTTON_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  paddingHorizontal: SPACING.sm,
} as const;

export function PlayButton({ loop }: { loop: FrameLoop }): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'loop' });
  const isDisabled = loop.frames.length < 2;
  const action = loop.isPlaying && !isDisabled ? 'pause' : 'play';
  return (
    <IconButton
      variant="accent"
      icon={action}
      label={t(action)}
      isDisabled={isDisabled}
      onPress={loop.togglePlayback}
    />
  );
}

export function StepButton({ loop, step }: { loop: FrameLoop; step: 1 | -1 }): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'loop' });
  return (
    <Touchable
      aria-label={t(step < 0 ? 'previous' : 'next')}
      disabled={loop.frames.length < 2}
      onPress={() => loop.selectFrame(loop.frameIndex + step)}
      style={BUTTON_STYLE}
    >
      <Icon name={step < 0 ? 'play-skip-back' : 'play-skip-forward'} size={16} />
    </Touchable>
  );
}

export function SpeedButton(): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'loop' });
  const store = useStore(radarStore);
  const speed = useStoreState(radarStore, (state) => state.speed);
  const nextSpeed = LOOP_SPEEDS[LOOP_SPEEDS.indexOf(speed) + 1] ?? LOOP_SPEEDS[0];
  return (
    <Touchable
      aria-label={t('speedLabel', { speed })}
      onPress={() => store.setState({ speed: nextSpeed })}
      style={BUTTON_STYLE}
    >
      <AppText variant="captionStrong">{t('speed', { speed })}</AppText>
    </Touchable>
  );
}
