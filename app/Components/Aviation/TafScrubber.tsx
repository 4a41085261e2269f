import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useChartSelection } from '@Components/Chart/useChartSelection';
import { STEP_ACTIONS } from '@Constants/accessibility';
import { HOUR_MS } from '@Constants/durations';
import { MIN_TOUCH_SIZE } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import type { Airfield, AviationReport } from '@Types/aviation';
import { findNextChange, listChangeTimes } from '@Utils/Aviation/tafChanges';
import type { Timeline, TimeRange } from '@Utils/Aviation/tafTimeline';

import { TafReadout } from './TafReadout';
import { describeTimeline, TimelineChart } from './TimelineChart';
import { useTafReadout } from './useTafReadout';

interface TafScrubberProps {
  taf: AviationReport;
  timeline: Timeline;
  airfield: Airfield;
  width: number;
}

/** Returns the start, each full hour and each change, so that no period lies between two steps. */
function listStepTimes(taf: AviationReport, range: TimeRange): number[] {
  const times = new Set([range.start, ...listChangeTimes(taf, range)]);
  for (let time = Math.ceil(range.start / HOUR_MS) * HOUR_MS; time < range.end; time += HOUR_MS) {
    times.add(time);
  }
  return [...times].sort((first, second) => first - second);
}

/** A timeline with a cursor, which starts at the conditions that `NextChangeText` names. */
export function TafScrubber({ taf, timeline, airfield, width }: TafScrubberProps): ReactNode {
  const range = { start: Math.max(timeline.start, useNow()), end: timeline.end };
  const times = listStepTimes(taf, range);
  const stepXs = [...times, range.end].map(scaleLinear([timeline.start, range.end], [0, width]));
  const { selectedHour, selectIndex, gesture } = useChartSelection({
    // The first step has a fixed key, so that it stays selected while the clock advances.
    hours: times.map((timeMs, index) => ({ time: index === 0 ? 'start' : String(timeMs), timeMs })),
    getX: scaleLinear([...stepXs.keys()], stepXs),
  });
  const change = findNextChange(taf, range);
  const isInEffect = change.type === 'none' || change.type === 'temporaryEnd';
  const time = selectedHour?.timeMs ?? (isInEffect ? range.start : change.time);
  const readout = useTafReadout(taf, airfield, time);

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={describeTimeline(timeline)}
          aria-valuetext={readout.summary}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(times.indexOf(time) + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={{ minHeight: MIN_TOUCH_SIZE }}
        >
          <TimelineChart timeline={timeline} width={width} cursorTime={time} />
        </View>
      </GestureDetector>
      <TafReadout readout={readout} />
    </>
  );
}
