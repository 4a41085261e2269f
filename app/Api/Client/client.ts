import createClient, { type Client } from 'openapi-fetch';

import { REQUEST_TIMEOUT_MS } from '@Constants/limits';
import type { HttpService } from '@Services/HttpService';
import type { ApiSchemas } from '@Types/api';
import type { paths } from '@Types/schema';
import { runWithTimeout } from '@Utils/timeout';

import { RESPONSE_SHAPES } from './responseShapes';

type ErrorBody = ApiSchemas['ErrorBody'];

export type ApiRequest<Data> = (
  client: Client<paths>,
  signal: AbortSignal,
) => Promise<{ data?: Data; error?: ErrorBody; response: Response }>;

export interface ApiClient {
  /**
   * Rejects with ApiError for an error status, and with Error for a timeout, a network failure or
   * a body that does not have the shape of its route.
   */
  sendRequest: <Data>(request: ApiRequest<Data>, callerSignal?: AbortSignal) => Promise<Data>;
}

export class ApiError extends Error {
  readonly status: number;
  readonly code: string | undefined;

  constructor(status: number, body: ErrorBody | undefined) {
    super(`API request failed with status ${status}: ${body?.message ?? 'no error body'}`);
    this.status = status;
    this.code = body?.code;
  }
}

export function createApiClient(http: HttpService): ApiClient {
  const client = createClient<paths>({ baseUrl: http.baseUrl, fetch: http.fetch });
  const schemaPaths = new WeakMap<Response, string>();
  client.use({
    onResponse: ({ response, schemaPath }) => void schemaPaths.set(response, schemaPath),
  });
  return {
    sendRequest: async (request, callerSignal) => {
      const { data, error, response } = await runWithTimeout(
        (signal) => request(client, signal),
        REQUEST_TIMEOUT_MS,
        callerSignal,
      );
      if (data === undefined) throw new ApiError(response.status, error);

      // A portal or proxy can answer 200 with its own JSON, which must never reach the cache.
      const schemaPath = schemaPaths.get(response) ?? '';
      if (RESPONSE_SHAPES[schemaPath]?.safeParse(data).success === false) {
        throw new Error(`Response body of ${schemaPath} does not match RESPONSE_SHAPES`);
      }
      return data;
    },
  };
}
