import type { ApiSchemas } from './api';

export type Product = ApiSchemas['Product'];
export type ProductSummary = ApiSchemas['ProductSummary'];
export type ProductText = ApiSchemas['ProductText'];
