import type { components } from './schema';

export type ApiSchemas = components['schemas'];

export interface SourcedData {
  source: string;
  fetchedAt: string;
}
