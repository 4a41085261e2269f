import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { AviationReport } from '@Types/aviation';

import { AppText } from '../AppText';

type ReportText = Pick<AviationReport, 'type' | 'raw' | 'groups'>;

/** A TAF is conventionally printed with each change period on its own line. */
function splitLines({ type, raw, groups }: ReportText): string[] {
  if (type !== 'TAF') return [raw];
  return groups
    .map(({ text, periodIndex }, index) => {
      const startsChange = Boolean(periodIndex) && periodIndex !== groups[index - 1]?.periodIndex;
      return `${startsChange ? '\n' : ' '}${text}`;
    })
    .join('')
    .trim()
    .split('\n');
}

interface RawReportTextProps {
  report: ReportText;
  /** Omits the box, where decoded values take precedence. */
  isPlain?: boolean;
}

export function RawReportText({ report, isPlain }: RawReportTextProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.text, !isPlain && styles.box]}>
      {splitLines(report).map((line, index) => (
        <AppText
          key={index}
          variant="mono"
          color={isPlain ? 'textSecondary' : 'textPrimary'}
          style={index > 0 && styles.changeLine}
        >
          {/* A word joiner: a line break after the hyphen would turn light -RA into moderate RA. */}
          {line.replace(/-/g, '-\u2060')}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  text: { flexGrow: 1, justifyContent: 'center' },
  box: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  changeLine: { paddingTop: SPACING.xs, paddingLeft: SPACING.md },
}));
