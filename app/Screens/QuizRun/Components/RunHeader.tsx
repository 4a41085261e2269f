import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { CONTENT_COLUMN, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { RunPosition } from '@Types/quiz';

export function RunHeader({ number, questionCount }: RunPosition): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * number) / questionCount}%`, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <IconButton icon="close" label={t('run.close')} onPress={navigation.goBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('run.progressLabel')}
        aria-valuemin={0}
        aria-valuemax={questionCount}
        aria-valuenow={number}
        style={styles.track}
      >
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <AppText color="textSecondary">{t('run.progress', { number, questionCount })}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, hues, outline }) => ({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  track: {
    flex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  fill: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: hues.purple.text },
}));
