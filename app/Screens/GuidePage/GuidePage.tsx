import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Screen } from '@Components/Layout/Screen';
import { GuideDisclaimer } from '@Components/Learning/GuideDisclaimer';
import { GuideSectionCard } from '@Components/Learning/GuideSectionCard';
import type { ScreenProps } from '@Types/navigation';
import { getPageQuiz, getPageSections } from '@Utils/Learning/Guide/guideContent';

import { DiagramView } from './Components/DiagramView';
import { hasDiagram } from './Diagrams/diagrams';

export function GuidePage({ navigation, route }: ScreenProps<'GuidePage'>): ReactNode {
  const { pageId, sectionId } = route.params;
  const { t } = useTranslation('guide');
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hasScrolled = useRef(false);

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    // A later layout, such as after a rotation, must not reset the user's scroll offset.
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <Screen
      title={t(`pages.${pageId}.title`)}
      scrollRef={scrollRef}
      footer={
        <Button
          icon="school-outline"
          label={t('practiceQuiz')}
          onPress={() => navigation.navigate('QuizRun', { unsavedQuiz: getPageQuiz(pageId) })}
        />
      }
    >
      <AppText color="textSecondary">{t(`pages.${pageId}.introduction`)}</AppText>
      {getPageSections(pageId).map((section) => (
        <View key={section.id} onLayout={section.id === sectionId ? scrollToSection : undefined}>
          <GuideSectionCard
            section={section}
            diagram={hasDiagram(section.id) && <DiagramView diagramId={section.id} />}
            isHighlighted={section.id === sectionId}
          />
        </View>
      ))}
      <GuideDisclaimer />
    </Screen>
  );
}
