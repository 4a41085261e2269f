import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductCatalogQuery } from '@Api/Products/productQueries';
import { ListRow } from '@Components/Lists/ListRow';
import type { OutlookHazard } from '@Types/outlook';

const LINKS = [
  { key: 'discussion', icon: 'document-text-outline' },
  { key: 'graphic', icon: 'image-outline' },
] as const;

interface OutlookLinksProps {
  hazard: OutlookHazard;
  dayNumber: number;
}

/** Omits a link whose product is not in the catalog. */
export function OutlookLinks({ hazard, dayNumber }: OutlookLinksProps): ReactNode {
  const { t } = useTranslation('outlooks');
  const navigation = useNavigation();
  const summaries = useProductCatalogQuery().data?.topics.flatMap(({ products }) => products);
  const productIds =
    hazard === 'severe'
      ? { discussion: `storm-discussion-day${dayNumber}`, graphic: `storm-map-day${dayNumber}` }
      : { discussion: 'rainfall-discussion', graphic: `rainfall-risk-day${dayNumber}` };

  return LINKS.map(({ key, icon }) => {
    const productId = productIds[key];
    const summary = summaries?.find((entry) =>
      [entry, ...entry.series].some(({ id }) => id === productId),
    );
    return (
      summary && (
        <ListRow
          key={key}
          icon={icon}
          title={t(`links.${key}`)}
          onPress={() => navigation.navigate('ProductViewer', { summary, productId })}
        />
      )
    );
  });
}
