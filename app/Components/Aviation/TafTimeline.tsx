import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HOUR_MS } from '@Constants/durations';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { i18n } from '@Locales/i18n';
import type { AviationReport } from '@Types/aviation';
import { formatZuluHour, formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { formatCategory } from '@Utils/Aviation/flightCategory';
import { buildTafTimeline, getTafStatus, type Timeline } from '@Utils/Aviation/tafTimeline';
import { clampNumber } from '@Utils/numbers';

import { AppText } from '../AppText';
import { TafCautions } from './TafCautions';
import { TimelineLane } from './TimelineLane';

const TICK_STEPS_MS = [1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS);
const TICK_LABEL_WIDTH = 26;

function listTickTimes({ start, end }: Timeline, maxIntervalCount: number): number[] {
  const durationMs = end - start;
  const stepMs = TICK_STEPS_MS.find((step) => durationMs / step <= maxIntervalCount) ?? durationMs;
  const length = Math.floor(durationMs / stepMs) + 1;
  return Array.from({ length }, (_, index) => start + index * stepMs);
}

function describeTimeline(timeline: Timeline): string {
  return (['prevailing', 'temporary'] as const)
    .flatMap((lane) =>
      timeline[lane].map(({ start, end, category }) =>
        i18n.t(`aviation:taf.${lane}Segment`, {
          category: formatCategory(category),
          start: formatZuluTime(start),
          end: formatZuluTime(end),
        }),
      ),
    )
    .join(', ');
}

/** The forecast categories from now on, or the reason why the TAF has none. */
export function TafTimeline({ taf }: { taf: AviationReport }): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  const now = useNow();
  const labelWidth = TICK_LABEL_WIDTH * useTheme().textScale;
  const [width, handleLayout] = useMeasuredWidth();
  const timeline = buildTafTimeline(taf, now);

  if (!timeline) {
    const status = getTafStatus(taf, now);
    return (
      <AppText color="orange">{t(`taf.${status === 'valid' ? 'noValidity' : status}`)}</AppText>
    );
  }

  const getX = scaleLinear([timeline.start, timeline.end], [0, width]);
  const hasTemporary = timeline.temporary.length > 0;
  return (
    <View style={styles.column}>
      <View
        accessible
        role="img"
        aria-label={t('taf.timeline', { segments: describeTimeline(timeline) })}
        onLayout={handleLayout}
        style={styles.column}
      >
        <TimelineLane segments={timeline.prevailing} getX={getX} />
        {hasTemporary && <TimelineLane isTemporary segments={timeline.temporary} getX={getX} />}
        <View style={styles.axis}>
          {listTickTimes(timeline, width / (2 * labelWidth)).map((time) => {
            const left = clampNumber(getX(time) - labelWidth / 2, 0, width - labelWidth);
            return (
              <AppText
                key={time}
                variant="axis"
                color="textSecondary"
                style={[styles.tick, { left, width: labelWidth }]}
              >
                {formatZuluHour(time)}
              </AppText>
            );
          })}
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
      <TafCautions taf={taf} timeline={timeline} />
    </View>
  );
}

const useStyles = createStyles(({ colors, text }) => ({
  column: { gap: SPACING.xs },
  axis: { height: text.axis.lineHeight },
  tick: { position: 'absolute', textAlign: 'center' },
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
