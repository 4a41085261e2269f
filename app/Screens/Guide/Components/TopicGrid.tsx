import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@Components/Controls/CategoryTile';
import { WrapRow } from '@Components/Layout/WrapRow';
import { GUIDE_PAGES } from '@Constants/guidePages';

export function TopicGrid(): ReactNode {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  return (
    <WrapRow variant="tiles">
      {GUIDE_PAGES.map(({ id, icon, hue }) => (
        <CategoryTile
          key={id}
          icon={icon}
          hue={hue}
          title={t(`pages.${id}.title`)}
          subtitle={t(`pages.${id}.subtitle`)}
          onPress={() => navigation.navigate('GuidePage', { pageId: id })}
        />
      ))}
    </WrapRow>
  );
}
