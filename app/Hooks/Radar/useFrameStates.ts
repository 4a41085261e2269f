import { useState } from 'react';

import type { FrameState, ImageryReadiness } from '@Types/imagery';
import type { TileRange } from '@Types/map';

type FrameStates = Partial<Record<string, FrameState>>;

interface View {
  layerId: string | undefined;
  tileRange: TileRange | undefined;
}

interface Snapshot {
  view: View;
  readiness?: ImageryReadiness;
  states: FrameStates;
}

/** Within a view, `ready` is final: the next response can come from a process with a cold cache. */
function mergeStates(previous: Snapshot, view: View, readiness: ImageryReadiness): FrameStates {
  const isSameView = JSON.stringify(view) === JSON.stringify(previous.view);
  return Object.fromEntries(
    readiness.frames.map(({ id, state }) => [
      id,
      isSameView && previous.states[id] === 'ready' ? 'ready' : state,
    ]),
  );
}

/**
 * Returns the states by frame ID. The layer's previous states stay until `readiness` arrives, so
 * that a pan or a new frame list does not unmount every overlay.
 */
export function useFrameStates(view: View, readiness: ImageryReadiness | undefined): FrameStates {
  const [snapshot, setSnapshot] = useState<Snapshot>({ view, states: {} });
  if (readiness && readiness !== snapshot.readiness) {
    setSnapshot({ view, readiness, states: mergeStates(snapshot, view, readiness) });
  }
  return snapshot.view.layerId === view.layerId ? snapshot.states : {};
}
