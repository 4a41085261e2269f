import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiRequest } from '@Api/Client/client';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { useSession } from '@Contexts/SessionContext';
import type { ApiSchemas } from '@Types/api';

type DecodeRequest = ApiSchemas['DecodeRequest'];
type DecodeResponse = ApiSchemas['DecodeResponse'];

function createDecodeRequest(body: DecodeRequest): ApiRequest<DecodeResponse> {
  return (client, signal) => client.POST('/aviation/decode', { body, signal });
}

export function hasNoReport(response: DecodeResponse | undefined): boolean {
  return response?.validationErrors.some(({ code }) => code === 'no_report_found') ?? false;
}

export function useDecodeQuery(body: DecodeRequest): QueryResult<DecodeResponse> {
  return useServerQuery<DecodeResponse>({
    identity: { resource: 'decodedReport', version: 1, ...body },
    request: createDecodeRequest(body),
    isFresh: () => true,
  });
}

export function useDecodeMutation(): UseMutationResult<DecodeResponse, Error, DecodeRequest> {
  const { api } = useSession();
  return useMutation({ mutationFn: (body) => api.sendRequest(createDecodeRequest(body)) });
}
