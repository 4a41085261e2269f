import type { ScaleLinear } from 'd3-scale';
import { useContext, useEffect, useState } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { PagerGestureContext } from '@Contexts/PagerGestureContext';
import { useServices } from '@Contexts/ServicesContext';
import { clampNumber } from '@Utils/numbers';

const DRAG_THRESHOLD = 8;

interface ChartSelection<Point> {
  selectedHour: Point | undefined;
  selectIndex: (index: number) => void;
  clearSelection: () => void;
  gesture: ComposedGesture;
}

export function useChartSelection<Point extends { time: string }>({
  hours,
  getX,
}: {
  hours: Point[];
  getX: ScaleLinear<number, number>;
}): ChartSelection<Point> {
  const { system } = useServices();
  const pagerGesture = useContext(PagerGestureContext);
  // A time, not an index, because `hours` shifts as the clock advances.
  const [selectedTime, setSelectedTime] = useState<string>();

  useEffect(() => {
    if (selectedTime) system.playSelectionHaptic();
  }, [selectedTime, system]);

  function selectIndex(index: number): void {
    setSelectedTime(hours[clampNumber(index, 0, hours.length - 1)]?.time);
  }

  function selectPoint({ x }: { x: number }): void {
    selectIndex(Math.round(getX.invert(x)));
  }

  const pan = usePanGesture({
    testID: 'chart-pan',
    disableReanimated: true,
    block: pagerGesture,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    // A vertical movement fails the gesture, so that the enclosing view scrolls.
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: selectPoint,
    onUpdate: selectPoint,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: selectPoint,
  });

  return {
    selectedHour: hours.find((hour) => hour.time === selectedTime),
    selectIndex,
    clearSelection: () => setSelectedTime(undefined),
    gesture: useCompetingGestures(pan, tap),
  };
}
