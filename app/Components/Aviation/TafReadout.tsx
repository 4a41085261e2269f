import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';
import { CategoryBadge } from './CategoryBadge';
import { CautionList } from './CautionList';
import type { Readout } from './useTafReadout';

export function TafReadout({ readout }: { readout: Readout }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="taf-readout" style={styles.box}>
      {readout.sections.map(({ title, category, lines, cautions }, index) => (
        <View key={index} style={[styles.section, index > 0 && styles.laterSection]}>
          <WrapRow variant="justified">
            <AppText variant="label">{title}</AppText>
            <CategoryBadge category={category} />
          </WrapRow>
          {lines.map((line) => (
            <AppText key={line} variant="caption">
              {line}
            </AppText>
          ))}
          <CautionList messages={cautions} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  section: { gap: 2, paddingVertical: SPACING.sm + 2 },
  laterSection: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
