import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductCatalogQuery } from '@Api/Products/productQueries';
import { Screen, ScreenFrame } from '@Components/Layout/Screen';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { ProductList } from '@Components/Products/ProductList';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import type { ScreenProps } from '@Types/navigation';

import { MapLayerLink } from './Components/MapLayerLink';
import { TopicItem } from './Components/TopicItem';

export function ProductTopic({ route }: ScreenProps<'ProductTopic'>): ReactNode {
  const { t } = useTranslation('products');
  const { topicId } = route.params;
  const query = useProductCatalogQuery();
  const topic = query.data?.topics.find(({ id }) => id === topicId);

  if (!topic) {
    return (
      <Screen title={t('title')}>
        <QueryContent query={query} skeletonHeights={[96, 96, 96]}>
          {() => <EmptyState icon="newspaper-outline" message={t('states.topicRemoved')} />}
        </QueryContent>
      </Screen>
    );
  }

  const sources = [...new Set(topic.products.map(({ source }) => source))];
  return (
    <ScreenFrame
      title={topic.title}
      headerActions={topic.products.some(({ isLocal }) => isLocal) && <PlaceSwitcher />}
    >
      <ProductList
        items={topic.products.map((summary) => ({ summary, productId: summary.id, topicId }))}
        Item={TopicItem}
        header={
          <>
            <OutdatedStatus query={query} />
            <MapLayerLink topic={topic} />
          </>
        }
        // Each item has its own issue time.
        footer={<SourceFooter source={sources.join(', ')} />}
      />
    </ScreenFrame>
  );
}
