import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HOUR_MS } from '@Constants/durations';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { i18n } from '@Locales/i18n';
import { formatZuluHour, formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { formatCategory } from '@Utils/Aviation/flightCategory';
import type { Timeline } from '@Utils/Aviation/tafTimeline';
import { clampNumber } from '@Utils/numbers';
import { formatHour } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { TimelineLane } from './TimelineLane';

const TICK_STEPS_MS = [1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS);
const TICK_LABEL_WIDTH = 52;
const MIN_TICK_SPACING = 66;
const CURSOR_WIDTH = 6;

interface TimelineChartProps {
  timeline: Timeline;
  width: number;
  cursorTime?: number;
}

function listTickTimes({ start, end }: Timeline, maxIntervalCount: number): number[] {
  const durationMs = end - start;
  const stepMs = TICK_STEPS_MS.find((step) => durationMs / step <= maxIntervalCount) ?? durationMs;
  const length = Math.floor(durationMs / stepMs) + 1;
  return Array.from({ length }, (_, index) => start + index * stepMs);
}

/** Returns the screen reader label of a chart. */
export function describeTimeline(timeline: Timeline): string {
  const segments = (['prevailing', 'temporary'] as const).flatMap((lane) =>
    timeline[lane].map(({ start, end, category }) =>
      i18n.t(`aviation:taf.${lane}Segment`, {
        category: formatCategory(category),
        start: formatZuluTime(start),
        end: formatZuluTime(end),
      }),
    ),
  );
  return i18n.t('aviation:taf.timeline', { segments: segments.join(', ') });
}

export function TimelineChart({ timeline, width, cursorTime }: TimelineChartProps): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { textScale } = useTheme();
  const labelWidth = TICK_LABEL_WIDTH * textScale;
  const getX = scaleLinear([timeline.start, timeline.end], [0, width]);
  const hasTemporary = timeline.temporary.length > 0;

  function renderTick(time: number): ReactNode {
    const centeredLeft = getX(time) - labelWidth / 2;
    const left = clampNumber(centeredLeft, 0, width - labelWidth);
    const edge = left > centeredLeft ? 'left' : 'right';
    const textAlign = left === centeredLeft ? 'center' : edge;
    return (
      <AppText
        key={time}
        variant="axis"
        color="textSecondary"
        style={[styles.tick, { left, width: labelWidth, textAlign }]}
      >
        {time <= now ? t('now') : `${formatHour(time, timeFormat)}\n${formatZuluHour(time)}`}
      </AppText>
    );
  }

  return (
    <View style={styles.column}>
      <View style={styles.column}>
        <TimelineLane segments={timeline.prevailing} getX={getX} />
        {hasTemporary && <TimelineLane isTemporary segments={timeline.temporary} getX={getX} />}
        {cursorTime !== undefined && (
          <View style={[styles.cursor, { left: getX(cursorTime) - CURSOR_WIDTH / 2 }]} />
        )}
      </View>
      <View style={styles.axis}>
        {listTickTimes(timeline, width / (MIN_TICK_SPACING * textScale)).map(renderTick)}
      </View>
      {hasTemporary && (
        <View style={styles.legend}>
          <View style={styles.legendSwatch} />
          <AppText variant="axis" color="textSecondary">
            {t('taf.temporaryLegend')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, text }) => ({
  column: { gap: SPACING.xs },
  cursor: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    width: CURSOR_WIDTH,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  axis: { height: 2 * text.axis.lineHeight },
  tick: { position: 'absolute' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendSwatch: {
    width: 20,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
}));
