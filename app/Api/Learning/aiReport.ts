import { type ApiClient, ApiError } from '@Api/Client/client';
import type { ApiSchemas } from '@Types/api';

export type AiReport = ApiSchemas['AiReportRequest'];
export type AiReportResult = 'sent' | 'limitReached' | 'failed';

export async function sendAiReport(api: ApiClient, report: AiReport): Promise<AiReportResult> {
  try {
    await api.sendRequest((client, signal) => client.POST('/ai/reports', { body: report, signal }));
    return 'sent';
  } catch (error) {
    return error instanceof ApiError && error.status === 429 ? 'limitReached' : 'failed';
  }
}
