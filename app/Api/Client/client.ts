import createClient, { type Client } from 'openapi-fetch';

import { REQUEST_TIMEOUT_MS } from '@Constants/limits';
import type { HttpService } from '@Services/HttpService';
import type { ApiSchemas } from '@Types/api';
import type { paths } from '@Types/schema';
import type { RequestFailure } from '@Utils/requestFailure';
import { runWithTimeout } from '@Utils/timeout';

import { RESPONSE_SCHEMAS } from './responseSchemas.generated';

type ErrorBody = ApiSchemas['ErrorBody'];

export type ApiRequest<Data> = (
  client: Client<paths>,
  signal: AbortSignal,
) => Promise<{ data?: Data; error?: ErrorBody; response: Response }>;

export interface ApiClient {
  /**
   * Rejects with ApiError for an error status, and with Error for a timeout, a network failure or
   * a body that does not match the schema of its route.
   */
  sendRequest: <Data>(request: ApiRequest<Data>, callerSignal?: AbortSignal) => Promise<Data>;
}

export class ApiError extends Error {
  readonly status: number;
  readonly code: string | undefined;
  readonly retryAfterSeconds: number | null;

  constructor(status: number, body: ErrorBody | undefined, headers?: Headers) {
    super(`API request failed with status ${status}: ${body?.message ?? 'no error body'}`);
    this.status = status;
    this.code = body?.code;
    this.retryAfterSeconds = Number(headers?.get('Retry-After')) || null;
  }
}

export function classifyFailure(error: Error | null): RequestFailure {
  if (!(error instanceof ApiError)) return 'connection';
  if (error.status === 404) return 'notFound';
  if (error.status === 429) return 'rateLimit';
  // Without an `ErrorBody`, a gateway or captive portal answered and the server is unreachable.
  if (error.code === undefined) return 'connection';
  return error.code === 'provider_unavailable' ? 'provider' : 'server';
}

export function createApiClient(http: HttpService): ApiClient {
  const client = createClient<paths>({ baseUrl: http.baseUrl, fetch: http.fetch });
  const schemaPaths = new WeakMap<Response, string>();
  client.use({
    onResponse: ({ response, schemaPath }) => void schemaPaths.set(response, schemaPath),
  });
  return {
    sendRequest: async <Data>(request: ApiRequest<Data>, callerSignal?: AbortSignal) => {
      const { data, error, response } = await runWithTimeout(
        (signal) => request(client, signal),
        REQUEST_TIMEOUT_MS,
        callerSignal,
      );
      if (data === undefined) throw new ApiError(response.status, error, response.headers);

      // A portal or proxy can answer 200 with its own JSON, which must never reach the cache.
      const schemaPath = schemaPaths.get(response);
      const schema = RESPONSE_SCHEMAS[schemaPath ?? ''];
      if (!schema) throw new Error(`RESPONSE_SCHEMAS has no entry for schemaPath ${schemaPath}`);
      return schema.parse(data) as Data;
    },
  };
}
