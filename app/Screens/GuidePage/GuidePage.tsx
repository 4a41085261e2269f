import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Controls/Chip';
import { Screen } from '@Components/Layout/Screen';
import { GuideDisclaimer } from '@Components/Learning/GuideDisclaimer';
import { GuideSectionCard } from '@Components/Learning/GuideSectionCard';
import type { GuideSection } from '@Types/guide';
import type { ScreenProps } from '@Types/navigation';
import { formatSection, getPageSections } from '@Utils/Learning/Guide/guideContent';

export function GuidePage({ navigation, route }: ScreenProps<'GuidePage'>): ReactNode {
  const { pageId } = route.params;
  const { t } = useTranslation(['guide', 'askAi']);
  const title = t(`pages.${pageId}.title`);

  function openAskAi(section: GuideSection): void {
    const request = t('askAi:requests.explainSection', { title });
    navigation.navigate('AskAi', { text: `${request}\n\n${formatSection(section)}` });
  }

  return (
    <Screen title={title}>
      <AppText color="textSecondary">{t(`pages.${pageId}.introduction`)}</AppText>
      {getPageSections(pageId).map((section) => (
        <GuideSectionCard key={section.id} section={section}>
          <Chip
            icon="sparkles-outline"
            label={t('askAi:title')}
            onPress={() => openAskAi(section)}
          />
        </GuideSectionCard>
      ))}
      <GuideDisclaimer />
    </Screen>
  );
}
