import type { QueryResult } from '@Api/useServerQuery';
import type { Product } from '@Types/product';

/** True when the provider should have replaced this issuance. */
export function isOverdue({ overdueAt }: Product, now: number): boolean {
  return overdueAt !== null && now > Date.parse(overdueAt);
}

/** True when `data` may no longer describe the present, and so must not read as calm. */
export function isProductOutdated({ data, isStale }: QueryResult<Product>, now: number): boolean {
  return isStale || (data !== undefined && isOverdue(data, now));
}
