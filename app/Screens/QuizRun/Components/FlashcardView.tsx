import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Touchable } from '@Components/Controls/Touchable';
import { Heading } from '@Components/Heading';
import { Divider } from '@Components/Layout/Divider';
import { QuestionHelp } from '@Components/Learning/QuestionHelp';
import { CONTENT_COLUMN, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { Flashcard } from '@Types/quiz';
import { isLongText, splitPrompt } from '@Utils/Learning/Quiz/questionFormat';

import { GRADE_BUTTON_HEIGHT, GradeButton } from './GradeButton';

interface FlashcardViewProps {
  flashcard: Flashcard;
  /** Undefined outside a study round. */
  nextReviewText: string | undefined;
  onGrade: (isCorrect: boolean) => void;
}

export function FlashcardView({
  flashcard,
  nextReviewText,
  onGrade,
}: FlashcardViewProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { system } = useServices();
  const { isMotionReduced } = useTheme();
  const [isFlipped, setIsFlipped] = useState(false);
  const rotationDeg = useSharedValue(0);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1600 }, { rotateY: `${rotationDeg.get()}deg` }],
  }));
  const { text, codedText } = splitPrompt(flashcard.prompt);

  function flipCard(): void {
    system.playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(flashcard.answer);
    setIsFlipped(true);
    if (isMotionReduced) return;
    rotationDeg.set(
      withSequence(
        withTiming(-90, { duration: 0 }),
        withTiming(0, { duration: TRANSITION_DURATION_MS }),
      ),
    );
  }

  const prompt = (
    <>
      <Heading variant={isLongText(text) ? 'heading' : 'title'} style={styles.centered}>
        {text}
      </Heading>
      {codedText !== '' && (
        <AppText variant="mono" style={styles.centered}>
          {codedText}
        </AppText>
      )}
    </>
  );

  return (
    <>
      <View style={styles.stage}>
        <Animated.View style={[styles.card, flipStyle]}>
          <ScrollView contentContainerStyle={styles.scrollContent}>
            {isFlipped ? (
              <View style={styles.face}>
                {prompt}
                <Divider />
                <AppText
                  style={[styles.centered, !isLongText(flashcard.answer) && styles.shortAnswer]}
                >
                  {flashcard.answer}
                </AppText>
                {flashcard.explanation !== '' && (
                  <AppText color="textSecondary" style={styles.centered}>
                    {flashcard.explanation}
                  </AppText>
                )}
                <QuestionHelp question={flashcard} style={styles.help} />
              </View>
            ) : (
              <Touchable
                accessibilityHint={t('flashcard.flip')}
                onPress={flipCard}
                style={styles.face}
              >
                {prompt}
              </Touchable>
            )}
          </ScrollView>
        </Animated.View>
      </View>
      <View style={styles.footer}>
        {isFlipped ? (
          <>
            <GradeButton
              label={t('flashcard.missed')}
              detail={nextReviewText && t('study.againToday')}
              onPress={() => onGrade(false)}
            />
            <GradeButton
              isPrimary
              label={t('flashcard.knew')}
              detail={nextReviewText}
              onPress={() => onGrade(true)}
            />
          </>
        ) : (
          <Button label={t('flashcard.flip')} onPress={flipCard} style={styles.flipButton} />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, outline, textScale, isLargeText }) => ({
  stage: { ...CONTENT_COLUMN, flex: 1, paddingTop: SPACING.sm },
  card: {
    flex: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  scrollContent: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: isLargeText ? SPACING.lg : SPACING.xl,
  },
  centered: { flexShrink: 0, textAlign: 'center' },
  shortAnswer: isLargeText ? {} : { fontSize: 20 * textScale, lineHeight: 26 * textScale },
  help: { justifyContent: 'center' },
  footer: { ...CONTENT_COLUMN, flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  flipButton: { flex: 1, minHeight: GRADE_BUTTON_HEIGHT, borderRadius: GRADE_BUTTON_HEIGHT / 2 },
}));
