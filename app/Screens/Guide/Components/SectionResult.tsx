import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { GuideAskAiChip } from '@Components/Learning/GuideAskAiChip';
import { GuideSectionCard } from '@Components/Learning/GuideSectionCard';
import type { GuideSection } from '@Types/guide';
import { formatSectionPrompt } from '@Utils/Learning/Guide/guideContent';

export function SectionResult({ section }: { section: GuideSection }): ReactNode {
  const { pageId } = section;
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  return (
    <GuideSectionCard section={section}>
      <Chip
        icon="book-outline"
        label={t('openPage', { title: t(`pages.${pageId}.title`) })}
        onPress={() => navigation.navigate('GuidePage', { pageId, sectionId: section.id })}
      />
      <GuideAskAiChip text={formatSectionPrompt(section)} />
    </GuideSectionCard>
  );
}
