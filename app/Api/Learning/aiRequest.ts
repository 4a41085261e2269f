import { type ApiClient, ApiError } from '@Api/Client/client';
import type { ApiSchemas } from '@Types/api';
import { getDeviceTimeZone } from '@Utils/timeZones';

export type AiResult =
  | ({ status: 'answered' } & ApiSchemas['AiAnswer'])
  | { status: 'limitReached'; retryAfterSeconds: number | null }
  | { status: 'sharedLimitReached'; retryAfterSeconds: number | null }
  | { status: 'notConfigured' | 'serverFailed' | 'unreachable' };

export function isAiNotConfigured(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'ai_not_configured';
}

/** Sends one request, without retries. */
export async function sendAiRequest(
  api: ApiClient,
  text: string,
  deviceId: string,
): Promise<AiResult> {
  const header = { 'X-Device-Id': deviceId, 'X-Time-Zone': getDeviceTimeZone() };
  try {
    const answer = await api.sendRequest((client, signal) =>
      client.POST('/ai', { params: { header }, body: { text }, signal }),
    );
    return { status: 'answered', ...answer };
  } catch (error) {
    if (!(error instanceof ApiError)) return { status: 'unreachable' };
    const { code, status, retryAfterSeconds } = error;
    if (code === 'rate_limited') return { status: 'limitReached', retryAfterSeconds };
    if (status === 429) return { status: 'sharedLimitReached', retryAfterSeconds };
    return { status: isAiNotConfigured(error) ? 'notConfigured' : 'serverFailed' };
  }
}
