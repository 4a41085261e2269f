import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductCatalogQuery } from '@Api/productQueries';
import { PlaceSwitcher } from '@Components/PlaceSwitcher';
import { ProductList } from '@Components/Products/ProductList';
import { ScreenFrame } from '@Components/Screen';
import { EmptyState } from '@Components/States/EmptyState';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import type { ScreenProps } from '@Types/navigation';

import { MapLayerLink } from './Components/MapLayerLink';
import { TopicItem } from './Components/TopicItem';

export function ProductTopic({ route }: ScreenProps<'ProductTopic'>): ReactNode {
  const { t } = useTranslation('products');
  const { topicId } = route.params;
  const query = useProductCatalogQuery();
  const topic = query.data?.topics.find(({ id }) => id === topicId);
  const summaries = topic?.products ?? [];
  const sources = [...new Set(summaries.map(({ source }) => source))];

  return (
    <ScreenFrame
      title={topic?.title ?? t('title')}
      headerActions={summaries.some(({ isLocal }) => isLocal) && <PlaceSwitcher />}
    >
      <ProductList
        items={summaries.map((summary) => ({ summary, topicId }))}
        Item={TopicItem}
        header={
          <>
            <UpdateStatus query={query} />
            {topic && <MapLayerLink topic={topic} />}
          </>
        }
        footer={
          <QueryContent query={query} skeletonHeights={[112, 112, 112]}>
            {() =>
              topic ? (
                <SourceFooter source={sources.join(', ')} />
              ) : (
                <EmptyState icon="newspaper-outline" message={t('states.topicRemoved')} />
              )
            }
          </QueryContent>
        }
      />
    </ScreenFrame>
  );
}
