import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import type { ApiSchemas } from '@Types/api';
import type { AviationReport } from '@Types/aviation';

export function useDecodeQuery(body: ApiSchemas['DecodeRequest']): QueryResult<AviationReport> {
  return useServerQuery<AviationReport>({
    identity: { resource: 'decodedReport', version: 1, ...body },
    request: (client, signal) => client.POST('/aviation/decode', { body, signal }),
    isFresh: () => true,
  });
}
