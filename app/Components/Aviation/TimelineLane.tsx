import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '@Contexts/ThemeContext';
import {
  formatCategory,
  formatCategoryInitial,
  getCategoryHue,
} from '@Utils/Aviation/flightCategory';
import type { TimelineSegment } from '@Utils/Aviation/tafTimeline';

import { AppText } from '../AppText';

const SEGMENT_GAP = 2;
const CHARACTER_WIDTH_EM = 0.7;

interface TimelineLaneProps {
  segments: TimelineSegment[];
  getX: (time: number) => number;
  isTemporary?: boolean;
}

export function TimelineLane({ segments, getX, isTemporary }: TimelineLaneProps): ReactNode {
  const styles = useStyles();
  const { hues, text } = useTheme();
  const characterWidth = text.axis.fontSize * CHARACTER_WIDTH_EM;

  return (
    <View style={styles.lane}>
      {segments.map(({ start, end, category }) => {
        const hue = getCategoryHue(category);
        const width = Math.max(SEGMENT_GAP, getX(end) - getX(start) - SEGMENT_GAP);
        const label = [formatCategory(category), formatCategoryInitial(category)].find(
          (candidate) => candidate.length * characterWidth <= width,
        );
        const colorStyle = isTemporary
          ? [styles.temporary, { backgroundColor: hues[hue].tint, borderColor: hues[hue].text }]
          : { backgroundColor: hues[hue].fill };
        return (
          <View key={start} style={[styles.segment, colorStyle, { left: getX(start), width }]}>
            <AppText
              numberOfLines={1}
              variant="axis"
              color={isTemporary ? hue : 'onFill'}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ text }) => ({
  lane: { height: text.axis.lineHeight + 10 },
  segment: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  temporary: { borderWidth: 1, borderStyle: 'dashed' },
  label: { fontFamily: text.captionStrong.fontFamily },
}));
