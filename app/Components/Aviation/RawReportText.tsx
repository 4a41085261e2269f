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

export function RawReportText({ report }: { report: ReportText }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {splitLines(report).map((line, index) => (
        <AppText key={index} variant="mono" style={index > 0 && styles.changeLine}>
          {/* A word joiner: a line break after the hyphen would turn light -RA into moderate RA. */}
          {line.replace(/-/g, '-\u2060')}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  changeLine: { marginTop: SPACING.xs, paddingLeft: SPACING.md },
}));
