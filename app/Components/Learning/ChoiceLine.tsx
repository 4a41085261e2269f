import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { getChoiceLetter } from '@Utils/Learning/Quiz/choices';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export const CHOICE_MARKS = {
  correct: { icon: 'checkmark-circle', hue: 'green' },
  wrong: { icon: 'close-circle', hue: 'red' },
  unmarked: { icon: 'ellipse-outline', hue: 'gray' },
} as const;

export type ChoiceMark = keyof typeof CHOICE_MARKS;

interface ChoiceLineProps {
  text: string;
  mark: ChoiceMark;
  /** Undefined for the answer of a flashcard. */
  index?: number;
}

export function ChoiceLine({ text, mark, index }: ChoiceLineProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { icon, hue } = CHOICE_MARKS[mark];
  return (
    <View style={styles.line}>
      <View style={styles.mark}>
        <Icon name={icon} color={hue} />
      </View>
      {index !== undefined && (
        <AppText variant="label" color="textSecondary" style={styles.letter}>
          {getChoiceLetter(index)}
        </AppText>
      )}
      <AppText
        aria-label={t(`choiceMarks.${mark}`, { text })}
        color={mark === 'correct' ? 'textPrimary' : 'textSecondary'}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ text }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  mark: { height: text.body.lineHeight, justifyContent: 'center' },
  letter: { flexShrink: 0, lineHeight: text.body.lineHeight },
}));
