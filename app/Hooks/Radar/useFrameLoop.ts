import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapFrame } from '@Types/imagery';
import { findNearestIndex, findPresentIndex, retainPausedFrame } from '@Utils/Radar/frameSelection';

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

/** Plays only the ready frames. The user can also select the others. */
export function useFrameLoop(
  listedFrames: MapFrame[],
  speed: number,
  { isInitiallyPaused = false } = {},
): FrameLoop {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [isPlaying, setIsPlaying] = useState(!useTheme().isMotionReduced && !isInitiallyPaused);
  // Without a selection, the loop follows the newest observed frame.
  const [selectedFrame, setSelectedFrame] = useState<MapFrame>();

  useEffect(
    () =>
      system.subscribeToForeground((isInForeground) => {
        setIsForeground(isInForeground);
        // A user who returns to the app expects the present weather.
        if (!isInForeground) setSelectedFrame(undefined);
      }),
    [system],
  );

  const pausedFrame = isPlaying ? undefined : selectedFrame;
  const frames = pausedFrame ? retainPausedFrame(listedFrames, pausedFrame) : listedFrames;
  const readyIndexes = frames.flatMap(({ state }, index) => (state === 'ready' ? [index] : []));
  const presentIndex = findPresentIndex(frames);
  const selectedIndex = selectedFrame ? findNearestIndex(frames, selectedFrame.time) : presentIndex;
  const frameIndex =
    isPlaying && !readyIndexes.includes(selectedIndex) ? presentIndex : selectedIndex;
  const frame = frames[frameIndex];
  const isReplacement =
    frame?.time === pausedFrame?.time && frame?.urlTemplate !== pausedFrame?.urlTemplate;
  if (isReplacement && frame?.state === 'ready') setSelectedFrame(frame);

  const isHeld = frameIndex === presentIndex || frameIndex === readyIndexes.at(-1);
  const durationMs = isHeld ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS / speed;
  const isRunning = isPlaying && isFocused && isForeground && readyIndexes.length > 1;

  const advanceFrame = useEffectEvent(() => {
    const nextIndex = readyIndexes.find((index) => index > frameIndex) ?? readyIndexes[0] ?? 0;
    setSelectedFrame(nextIndex === presentIndex ? undefined : frames[nextIndex]);
  });

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => advanceFrame(), durationMs);
    return () => clearTimeout(timer);
  }, [isRunning, frame?.time, durationMs]);

  function selectFrame(index: number): void {
    setIsPlaying(false);
    setSelectedFrame(frames.at(index % frames.length));
  }

  return {
    frame,
    frameIndex,
    frames,
    isPlaying,
    togglePlayback: () => (isPlaying ? selectFrame(frameIndex) : setIsPlaying(true)),
    selectFrame,
  };
}
