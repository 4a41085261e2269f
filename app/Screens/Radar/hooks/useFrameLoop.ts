import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapFrame } from '@Types/imagery';

export const FRAME_DURATION_MS = 400;
export const NEWEST_FRAME_DURATION_MS = 2000;

export interface FrameLoop {
  frame: MapFrame | undefined;
  frameIndex: number;
  frames: MapFrame[];
  isPlaying: boolean;
  togglePlayback: () => void;
  /** Pauses the loop. An index beyond either end wraps around. */
  selectFrame: (index: number) => void;
}

function useIsVisible(): boolean {
  const { system } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => system.subscribeToForeground(setIsForeground), [system]);
  return useIsFocused() && isForeground;
}

/** Returns null for the newest frame, so that a loop paused there follows each new frame. */
function getSelectedTime(frames: MapFrame[], index: number): string | null {
  const frame = frames.at(index % frames.length);
  if (!frame || (frame === frames.at(-1) && frame.state === 'ready')) return null;
  return frame.time;
}

/** Plays only the ready frames. The user can also select the others. */
export function useFrameLoop(frames: MapFrame[], speed: number): FrameLoop {
  const isVisible = useIsVisible();
  const [isPlaying, setIsPlaying] = useState(!useTheme().isMotionReduced);
  // A time, not an index, because `frames` shifts with each refresh.
  const [selectedTime, setSelectedTime] = useState<string | null>(null);

  const readyIndexes = frames.flatMap(({ state }, index) => (state === 'ready' ? [index] : []));
  const newestIndex = readyIndexes.at(-1) ?? frames.length - 1;
  const selectedIndex = frames.findIndex(
    ({ time, state }) => time === selectedTime && (state === 'ready' || !isPlaying),
  );
  const frameIndex = selectedIndex < 0 ? newestIndex : selectedIndex;
  const frame = frames[frameIndex];
  const durationMs =
    frameIndex === newestIndex ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS / speed;
  const isRunning = isPlaying && isVisible && readyIndexes.length > 1;

  const advanceFrame = useEffectEvent(() => {
    const nextIndex = readyIndexes.find((index) => index > frameIndex) ?? readyIndexes[0] ?? 0;
    setSelectedTime(getSelectedTime(frames, nextIndex));
  });

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => advanceFrame(), durationMs);
    return () => clearTimeout(timer);
  }, [isRunning, frame?.time, durationMs]);

  return {
    frame,
    frameIndex,
    frames,
    isPlaying,
    togglePlayback: () => setIsPlaying(!isPlaying),
    selectFrame: (index) => {
      setIsPlaying(false);
      setSelectedTime(getSelectedTime(frames, index));
    },
  };
}
