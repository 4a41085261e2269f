import type { MapFrame } from '@Types/imagery';

/** Returns the newest observed frame that is ready, or else the newest observed frame. */
export function findPresentIndex(frames: MapFrame[]): number {
  const observedFrames = frames.filter(({ isForecast }) => !isForecast);
  const readyIndex = observedFrames.map(({ state }) => state).lastIndexOf('ready');
  return readyIndex < 0 ? observedFrames.length - 1 : readyIndex;
}

export function findNearestIndex(frames: MapFrame[], time: string): number {
  const distances = frames.map((frame) => Math.abs(Date.parse(frame.time) - Date.parse(time)));
  return distances.indexOf(Math.min(...distances));
}

/** Adds `pausedFrame` if a refresh has removed it, or is still loading a newer image of its time. */
export function retainPausedFrame(frames: MapFrame[], pausedFrame: MapFrame): MapFrame[] {
  if (pausedFrame.state !== 'ready' || pausedFrame.layerId !== frames[0]?.layerId) return frames;
  const listedFrame = frames.find(({ time }) => time === pausedFrame.time);
  const isReplacementLoading =
    listedFrame?.state === 'loading' && listedFrame.urlTemplate !== pausedFrame.urlTemplate;
  if (listedFrame && !isReplacementLoading) return frames;
  return [...frames.filter((frame) => frame !== listedFrame), pausedFrame].sort(
    (first, second) => Date.parse(first.time) - Date.parse(second.time),
  );
}
