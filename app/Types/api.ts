import type { components } from '@Api/schema';

/** The generated request and response bodies, for layers that cannot import `Api`. */
export type ApiSchemas = components['schemas'];

export interface SourcedData {
  source: string;
  fetchedAt: string;
}
