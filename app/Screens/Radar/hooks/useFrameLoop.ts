import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ImageryFrame } from '@Types/imagery';

export const FRAME_DURATION_MS = 400;
export const NEWEST_FRAME_DURATION_MS = 2000;

export interface FrameLoop {
  frame: ImageryFrame | undefined;
  frameIndex: number;
  frameCount: number;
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
function getSelectedTime(frames: ImageryFrame[], index: number): string | null {
  const frame = frames.at(index % frames.length);
  return frame && frame !== frames.at(-1) ? frame.time : null;
}

export function useFrameLoop(frames: ImageryFrame[], speed: number): FrameLoop {
  const isVisible = useIsVisible();
  const [isPlaying, setIsPlaying] = useState(!useTheme().isMotionReduced);
  // A time, not an index, because `frames` shifts with each refresh.
  const [selectedTime, setSelectedTime] = useState<string | null>(null);

  const newestIndex = frames.length - 1;
  const selectedIndex = frames.findIndex(({ time }) => time === selectedTime);
  const frameIndex = selectedIndex < 0 ? newestIndex : selectedIndex;
  const nextTime = getSelectedTime(frames, frameIndex + 1);
  const durationMs =
    frameIndex === newestIndex ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS / speed;
  const isRunning = isPlaying && isVisible && frames.length > 1;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setSelectedTime(nextTime), durationMs);
    return () => clearTimeout(timer);
  }, [isRunning, nextTime, durationMs]);

  return {
    frame: frames[frameIndex],
    frameIndex,
    frameCount: frames.length,
    isPlaying,
    togglePlayback: () => setIsPlaying(!isPlaying),
    selectFrame: (index) => {
      setIsPlaying(false);
      setSelectedTime(getSelectedTime(frames, index));
    },
  };
}
