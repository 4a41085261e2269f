import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Controls/Chip';
import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { TextField } from '@Components/Forms/TextField';
import { Heading } from '@Components/Heading';
import { Icon } from '@Components/Icon';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Notice } from '@Components/Notice';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { MAX_CHOICE_COUNT, MIN_CHOICE_COUNT } from '@Constants/learningLimits';
import { createStyles } from '@Contexts/ThemeContext';
import type { QuestionForm } from '@Hooks/Learning/useQuestionForm';
import { useIosAnnouncement } from '@Hooks/useIosAnnouncement';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { getChoiceLetter, shiftAnswerIndex } from '@Utils/Learning/Quiz/choices';
import { hasIdenticalChoices } from '@Utils/Learning/Quiz/questions';

function ChoiceField({ form, index }: { form: QuestionForm; index: number }): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const { choices, answerIndex } = form.values;
  const letter = getChoiceLetter(index);
  const isAnswer = index === answerIndex;

  function changeText(newText: string): void {
    form.changeValues({
      choices: choices.map((choice, otherIndex) => (otherIndex === index ? newText : choice)),
    });
  }

  function removeChoice(): void {
    form.changeValues({
      choices: choices.filter((_, otherIndex) => otherIndex !== index),
      answerIndex: shiftAnswerIndex(answerIndex, index),
    });
  }

  return (
    <TextField
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      style={[styles.input, isNarrowLayout && styles.narrowInput]}
      label={t('question.choice', { letter })}
      value={choices[index]}
      onChangeText={changeText}
      accessory={
        <View style={[styles.controls, isNarrowLayout && styles.stackedControls]}>
          <Touchable
            role="radio"
            aria-label={t('question.markCorrect', { letter })}
            aria-checked={isAnswer}
            onPress={() => form.changeValues({ answerIndex: index })}
            style={styles.radio}
          >
            <Icon
              name={isAnswer ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isAnswer ? 'green' : 'textSecondary'}
            />
          </Touchable>
          {choices.length > MIN_CHOICE_COUNT && (
            <IconButton
              // The rows are keyed by index, so after a removal this button has another choice.
              key={choices.length}
              variant="plain"
              icon="close"
              label={t('question.removeChoice', { letter })}
              onPress={removeChoice}
            />
          )}
        </View>
      }
    />
  );
}

export function ChoiceFields({ form }: { form: QuestionForm }): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { choices } = form.values;
  const errorMessage = (form.errors.choices ?? form.errors.answerIndex)?.message;
  useIosAnnouncement(errorMessage);
  return (
    <View role="radiogroup" aria-label={t('question.choices')} style={styles.group}>
      <View>
        <Heading>{t('question.choices')}</Heading>
        <AppText
          aria-live="polite"
          variant="caption"
          color={errorMessage ? 'red' : 'textSecondary'}
        >
          {errorMessage ?? t('question.choicesHint')}
        </AppText>
      </View>
      {choices.map((_, index) => (
        <ChoiceField key={index} form={form} index={index} />
      ))}
      {hasIdenticalChoices(choices) && (
        <Notice icon="alert-circle" message={t('question.identicalChoices')} />
      )}
      {choices.length < MAX_CHOICE_COUNT && (
        <WrapRow variant="chips">
          <Chip
            icon="add"
            label={t('question.addChoice')}
            onPress={() => form.changeValues({ choices: [...choices, ''] })}
          />
        </WrapRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ text }) => ({
  group: { gap: SPACING.sm },
  input: { minHeight: MIN_TOUCH_SIZE },
  narrowInput: { fontSize: text.body.fontSize },
  controls: { flexDirection: 'row', marginRight: -SPACING.sm },
  stackedControls: { flexDirection: 'column' },
  radio: { alignItems: 'center', justifyContent: 'center' },
}));
