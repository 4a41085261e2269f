import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { isProductOutdated } from '@Components/Products/productAge';
import { ProductContent } from '@Components/Products/ProductContent';
import { ProductData } from '@Components/Products/ProductData';
import { ProductRow, type ProductRowProps } from '@Components/Products/ProductRow';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useIssueTime } from '@Hooks/Products/useIssueTime';
import { useProduct } from '@Hooks/Products/useProduct';
import type { ProductSummary } from '@Types/product';

const INLINE_KINDS: ProductSummary['kind'][] = ['storms', 'kp_index', 'scales'];

function DataCard({ summary }: { summary: ProductSummary }): ReactNode {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const query = useProduct(summary);
  const issueTime = useIssueTime(query.data);
  const isOutdated = isProductOutdated(query, useNow());
  const { title } = summary;
  return (
    <ProductContent summary={summary} query={query} skeletonHeights={[340]} cardTitle={title}>
      {() => (
        <Card
          title={title}
          style={{ gap: SPACING.sm }}
          onTitlePress={() => navigation.navigate('ProductViewer', { summary })}
        >
          <WrapRow>
            <AppText variant="caption" color="textSecondary">
              {issueTime}
            </AppText>
            {isOutdated && (
              <Badge
                variant="tinted"
                hue="orange"
                icon="time-outline"
                label={t('issue.outdated')}
              />
            )}
          </WrapRow>
          <ProductData query={query} />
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
