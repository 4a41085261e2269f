import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@Components/Heading';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsTabScreen } from '@Hooks/useBottomInset';

import { NavigationButton } from './NavigationButton';

const TITLE_WIDTH = 120;
/** Leaves room for one icon button at 320 points and any text size. */
const MAX_TITLE_WIDTH = 216;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  headerActions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, headerActions }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <View style={styles.titleRow}>
        <NavigationButton />
        <View style={styles.titles}>
          <Heading
            variant={isTabScreen ? 'title' : 'navigationTitle'}
            style={!isTabScreen && styles.centeredTitle}
          >
            {title}
          </Heading>
          {subtitle}
        </View>
      </View>
      <View style={styles.actions}>{headerActions}</View>
    </View>
  );
}

const useStyles = createStyles(({ textScale, isLargeText }) => ({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  // The actions move to a second line when they leave the title less than `flexBasis`.
  titleRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: Math.min(TITLE_WIDTH * textScale, MAX_TITLE_WIDTH),
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  titles: { flex: 1 },
  centeredTitle: { textAlign: isLargeText ? 'left' : 'center' },
  actions: {
    minWidth: isLargeText ? 0 : MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
}));
