import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

/** Two tiles share a row of a 320-point window. */
const MIN_WIDTH = 136;
const MIN_HEIGHT = 160;

export interface DetailTileProps {
  icon: IconName;
  title: string;
  /** What follows the first space, such as a unit, is set in smaller type. */
  value: string;
  picture: ReactNode;
  /** A square picture is beside the value if both fit. Any other spans the tile below it. */
  isPictureSquare?: boolean;
  sentence: string;
  /** Qualifies the value, such as with its age. */
  note?: string;
  onPress?: () => void;
}

export function useTileStyle(): ViewStyle {
  return useStyles().tile;
}

/** A child of a `WrapRow` of tiles. */
export function DetailTile({
  icon,
  title,
  value,
  picture,
  isPictureSquare,
  sentence,
  note,
  onPress,
}: DetailTileProps): ReactNode {
  const styles = useStyles();
  const [amount, ...unitWords] = value.split(/\s/);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${[title, value, note].filter(Boolean).join(', ')}. ${sentence}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <Icon name={icon} size={15} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
      </View>
      <View style={isPictureSquare ? styles.squareLayout : styles.wideLayout}>
        <View style={styles.value}>
          <AppText variant="display">{amount}</AppText>
          {unitWords.length > 0 && <AppText variant="label">{unitWords.join(' ')}</AppText>}
        </View>
        {picture}
      </View>
      {note !== undefined && (
        <AppText variant="axis" color="textSecondary">
          {note}
        </AppText>
      )}
      <AppText variant="caption" style={styles.sentence}>
        {sentence}
      </AppText>
    </Container>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: MIN_WIDTH * textScale,
    minHeight: MIN_HEIGHT,
    gap: 2,
    padding: SPACING.md + 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  squareLayout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    justifyContent: 'space-between',
  },
  wideLayout: { gap: SPACING.xs },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs * textScale,
  },
  sentence: { marginTop: 'auto', paddingTop: SPACING.xs },
}));
