import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@Components/Layout/Card';
import { Divider } from '@Components/Layout/Divider';
import { ProductContent } from '@Components/Products/ProductContent';
import { ProductData } from '@Components/Products/ProductData';
import { ProductRow, type ProductRowProps } from '@Components/Products/ProductRow';
import { ProductTimes } from '@Components/Products/ProductTimes';
import { useProduct } from '@Components/Products/useProduct';
import type { ProductSummary } from '@Types/product';

const INLINE_KINDS: ProductSummary['kind'][] = ['storms', 'kp_index', 'scales'];

function DataCard({ summary }: { summary: ProductSummary }): ReactNode {
  const navigation = useNavigation();
  const query = useProduct(summary);
  const { title } = summary;
  return (
    <ProductContent summary={summary} query={query} skeletonHeights={[380]} cardTitle={title}>
      {(product) => (
        <Card title={title} onTitlePress={() => navigation.navigate('ProductViewer', { summary })}>
          <ProductData product={product} />
          <Divider />
          <ProductTimes query={query} />
        </Card>
      )}
    </ProductContent>
  );
}

export function TopicItem(props: ProductRowProps): ReactNode {
  const { summary } = props;
  return INLINE_KINDS.includes(summary.kind) ? (
    <DataCard summary={summary} />
  ) : (
    <ProductRow {...props} />
  );
}
