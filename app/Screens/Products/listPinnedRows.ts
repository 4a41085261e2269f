import type { ProductRowProps } from '@Components/Products/ProductRow';
import type { ApiSchemas } from '@Types/api';
import type { ProductSummary } from '@Types/product';

function listSeriesRows(summary: ProductSummary, topicId: string): ProductRowProps[] {
  const products = summary.series.length > 0 ? summary.series : [summary];
  return products.map(({ id }) => ({ summary, topicId, productId: id }));
}

/** Returns a row for each of `pinnedIds` that is in `topics`, in catalog order. */
export function listPinnedRows(
  topics: ApiSchemas['ProductTopic'][],
  pinnedIds: string[],
): ProductRowProps[] {
  return topics
    .flatMap(({ id, products }) => products.flatMap((summary) => listSeriesRows(summary, id)))
    .filter(({ productId }) => pinnedIds.includes(productId));
}
