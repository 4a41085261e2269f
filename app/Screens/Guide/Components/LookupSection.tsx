import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { WrapRow } from '@Components/Layout/WrapRow';
import { GuideSectionCard } from '@Components/Learning/GuideSectionCard';
import type { GuideSection } from '@Types/guide';

/** The whole section that a lookup names, with a link to its page. */
export function LookupSection({ section }: { section: GuideSection }): ReactNode {
  const { pageId } = section;
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  return (
    <GuideSectionCard section={section}>
      <WrapRow variant="chips">
        <Chip
          icon="book-outline"
          label={t('openPage', { title: t(`pages.${pageId}.title`) })}
          onPress={() => navigation.navigate('GuidePage', { pageId, sectionId: section.id })}
        />
      </WrapRow>
    </GuideSectionCard>
  );
}
