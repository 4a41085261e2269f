import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { GUIDE_PAGES } from '@Constants/guidePages';
import type { GuideSection } from '@Types/guide';
import { attachUnits } from '@Utils/Learning/Guide/guideFormat';
import { findExcerpt } from '@Utils/Learning/Guide/guideSearch';
import { joinDetails } from '@Utils/text';

/** A search result, which opens its page at `section`. */
export function SectionRow({
  section,
  query,
}: {
  section: GuideSection;
  query: string;
}): ReactNode {
  const { pageId } = section;
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const page = GUIDE_PAGES.find(({ id }) => id === pageId);
  return (
    <ListRow
      icon={page?.icon}
      hue={page?.hue}
      title={joinDetails([t(`pages.${pageId}.title`), section.title])}
      subtitle={attachUnits(findExcerpt(section, query))}
      onPress={() => navigation.navigate('GuidePage', { pageId, sectionId: section.id })}
    />
  );
}
