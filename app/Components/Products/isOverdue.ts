import type { Product } from '@Types/product';

/** True when the provider should have replaced this issuance. */
export function isOverdue({ overdueAt }: Product, now: number): boolean {
  return overdueAt !== null && now > Date.parse(overdueAt);
}
