import type { ServerQuery } from '@Api/Client/serverQuery';
import type { ApiSchemas } from '@Types/api';

/** Not persisted, because the operator can change the provider. */
export const AI_PROVIDER_QUERY: ServerQuery<ApiSchemas['AiProvider']> = {
  identity: { resource: 'aiProvider', version: 1 },
  request: (client, signal) => client.GET('/ai/provider', { signal }),
  isFresh: () => true,
};
