import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { CHOICE_MARKS, type ChoiceMark } from '@Components/Learning/ChoiceLine';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { getChoiceLetter } from '@Utils/Learning/Quiz/choices';

interface ChoiceButtonProps {
  index: number;
  text: string;
  /** Set after the question is answered; the choice is then not pressable. */
  mark: ChoiceMark | undefined;
  onPress: () => void;
}

export function ChoiceButton({ index, text, mark, onPress }: ChoiceButtonProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const letter = getChoiceLetter(index);
  const name = t('choiceName', { letter, text });
  const label = (
    <>
      <AppText variant="heading" color="textSecondary" style={styles.letter}>
        {letter}
      </AppText>
      <AppText variant="heading" style={styles.text}>
        {text}
      </AppText>
    </>
  );
  if (!mark) {
    return (
      <Touchable aria-label={name} onPress={onPress} style={styles.choice}>
        {label}
      </Touchable>
    );
  }
  return (
    <View
      accessible
      aria-label={t(`choiceMarks.${mark}`, { text: name })}
      style={[styles.choice, styles[mark]]}
    >
      {label}
      {mark !== 'unmarked' && (
        <Icon name={CHOICE_MARKS[mark].icon} size={22} color={CHOICE_MARKS[mark].hue} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, hues, text }) => ({
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  unmarked: {},
  correct: { borderColor: hues.green.text, backgroundColor: hues.green.tint },
  wrong: { borderColor: hues.red.text, backgroundColor: hues.red.tint },
  letter: { flexShrink: 0 },
  text: { flex: 1, fontFamily: text.title.fontFamily },
}));
