import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';

const SIZE = 92;

/** Shows a position being rounded to the center of its grid cell. */
export function GridExplanation(): ReactNode {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  const { colors } = useTheme();
  const { distance } = useUnits();
  return (
    <View style={styles.row}>
      <View aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          <Rect width={SIZE} height={SIZE} rx={RADIUS.input} fill={colors.background} />
          <Path d="M18 0V92M74 0V92M0 18H92M0 74H92" stroke={colors.divider} />
          <Path d="M18 18H74V74H18Z" fill={colors.accentTint} stroke={colors.accentText} />
          <Path d="M62 31 46 46" stroke={colors.textSecondary} strokeDasharray="2 3" />
          <Circle cx={62} cy={31} r={3} fill={colors.textSecondary} />
          <Circle cx={46} cy={46} r={6} fill={colors.accentText} />
        </Svg>
      </View>
      <AppText color="textSecondary" style={styles.text}>
        {t('travel.explanation', { size: t(`travel.cellSize.${distance}`) })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexBasis: 150 * textScale },
}));
