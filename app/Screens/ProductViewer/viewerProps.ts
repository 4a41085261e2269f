import type { QueryResult } from '@Api/useServerQuery';
import type { Product, ProductSummary } from '@Types/product';

export interface ViewerProps {
  summary: ProductSummary;
  /** The selected product of the series. */
  productId: string;
  query: QueryResult<Product>;
  onSelectProduct: (productId: string) => void;
}
