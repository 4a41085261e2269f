import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { CategoryBadge } from '@Components/Aviation/CategoryBadge';
import { CautionList } from '@Components/Aviation/CautionList';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { FlightCategory } from '@Types/aviation';
import { preventWrap } from '@Utils/Aviation/aviationFormat';

import type { ItemText } from '../itemText';

const DOT_SIZE = 10;
const BADGE_PADDING = 8;

interface RouteItemRowProps {
  text: ItemText;
  category: FlightCategory | undefined;
  onPress: (() => void) | undefined;
}

export function RouteItemRow({ text, category, onPress }: RouteItemRowProps): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const content = (
    <>
      {!isNarrowLayout && <View style={[styles.dot, { backgroundColor: hues[text.hue].fill }]} />}
      <View style={styles.lines}>
        <WrapRow variant="justified" style={styles.header}>
          <AppText variant="label" style={!isNarrowLayout && styles.title}>
            {text.title}
            {text.subtitle !== undefined && (
              <AppText
                variant="caption"
                color="textSecondary"
              >{`  ${preventWrap(text.subtitle)}`}</AppText>
            )}
          </AppText>
          {category && <CategoryBadge category={category} />}
          {!category && onPress && !isNarrowLayout && (
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          )}
        </WrapRow>
        <CautionList messages={text.findings} />
        {text.details.map((detail, index) => (
          <AppText key={index} variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      testID="route-item"
      actionKey={text.title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible testID="route-item" style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ text, isLargeText }) => {
  const headerHeight = text.captionStrong.lineHeight + BADGE_PADDING;
  return {
    row: {
      flexDirection: 'row',
      gap: SPACING.md,
      paddingVertical: isLargeText ? SPACING.lg : SPACING.sm - 2,
    },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      marginTop: (headerHeight - DOT_SIZE) / 2,
      borderRadius: RADIUS.pill,
    },
    lines: { flex: 1 },
    title: { flex: 1 },
    header: { minHeight: headerHeight, alignContent: 'center' },
  };
});
