import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductCatalogQuery } from '@Api/Products/productQueries';
import { CategoryTile } from '@Components/Controls/CategoryTile';
import { Heading } from '@Components/Heading';
import { ScreenFrame, ScreenScrollView } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { ProductList } from '@Components/Products/ProductList';
import { ProductRow } from '@Components/Products/ProductRow';
import { getTopicAppearance } from '@Components/Products/topicAppearance';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { useStoreState } from '@Contexts/useStore';
import { pinnedProductsStore } from '@Stores/pinnedProductsStore';
import type { ScreenProps } from '@Types/navigation';

import { listPinnedRows } from './listPinnedRows';

const TOPIC_SKELETON_HEIGHTS = Array.from({ length: 5 }, () => [120, 120]);

export function Products({ navigation }: ScreenProps<'Products'>): ReactNode {
  const { t } = useTranslation('products');
  const query = useProductCatalogQuery();
  const pinnedIds = useStoreState(pinnedProductsStore, (state) => state.productIds);

  const pinnedItems = listPinnedRows(query.data?.topics ?? [], pinnedIds);

  const topicTiles = (
    <QueryContent query={query} skeletonHeights={TOPIC_SKELETON_HEIGHTS}>
      {({ topics, source }) => (
        <>
          <UnparsedStoreNotice store={pinnedProductsStore} />
          <WrapRow variant="tiles">
            {topics.map(({ id, title, description }) => (
              <CategoryTile
                key={id}
                title={title}
                subtitle={description}
                {...getTopicAppearance(id)}
                onPress={() => navigation.navigate('ProductTopic', { topicId: id })}
              />
            ))}
          </WrapRow>
          <SourceFooter source={source} query={query} />
        </>
      )}
    </QueryContent>
  );

  return (
    <ScreenFrame
      title={t('title')}
      headerActions={pinnedItems.some(({ summary }) => summary.isLocal) && <PlaceSwitcher />}
    >
      {pinnedItems.length === 0 ? (
        <ScreenScrollView isRefreshable>
          <OutdatedStatus query={query} />
          {topicTiles}
        </ScreenScrollView>
      ) : (
        <ProductList
          items={pinnedItems}
          Item={ProductRow}
          header={
            <>
              <OutdatedStatus query={query} />
              <Heading>{t('pins.title')}</Heading>
            </>
          }
          footer={
            <>
              <Heading>{t('topics')}</Heading>
              {topicTiles}
            </>
          }
        />
      )}
    </ScreenFrame>
  );
}
