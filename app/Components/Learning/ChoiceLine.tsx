import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { getChoiceLetter } from '@Utils/Learning/Quiz/choices';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

const LINE_STYLE = { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } as const;
const LETTER_STYLE = { flexShrink: 0 };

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
  const { icon, hue } = CHOICE_MARKS[mark];
  return (
    <View style={LINE_STYLE}>
      <Icon name={icon} color={hue} />
      {index !== undefined && (
        <AppText variant="label" color="textSecondary" style={LETTER_STYLE}>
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
