import { useState } from 'react';

import { type AiResult, sendAiRequest } from '@Api/Learning/aiRequest';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import { useSession } from '@Contexts/SessionContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { aiUsageStore, getRemainingCount } from '@Stores/aiUsageStore';

/** The device's limit is not among these: it sets `remainingCount` to 0 until `resetTimeMs`. */
export type VisibleAiResult = Exclude<AiResult, { status: 'limitReached' }>;

interface AskAiState {
  result: VisibleAiResult | null;
  isSending: boolean;
  remainingCount: number;
  resetTimeMs: number;
  sendText: (text: string) => Promise<void>;
}

export function useAskAi(): AskAiState {
  const { api } = useSession();
  const { clock, system } = useServices();
  const store = useStore(aiUsageStore);
  const usage = useStoreState(aiUsageStore, (state) => state);
  const remainingCount = getRemainingCount(usage, useNow());
  const [result, setResult] = useState<VisibleAiResult | null>(null);
  const [isSending, setIsSending] = useState(false);

  function recordUsage(newResult: AiResult): void {
    if (newResult.status === 'answered') {
      const resetTimeMs = Date.parse(newResult.resetsAt);
      store.setState({ remainingCount: newResult.remainingCount, resetTimeMs });
    } else if (newResult.status === 'limitReached') {
      const now = clock.getTime();
      const { retryAfterSeconds } = newResult;
      const localMidnightMs = new Date(now).setHours(24, 0, 0, 0);
      const resetTimeMs = retryAfterSeconds ? now + retryAfterSeconds * 1000 : localMidnightMs;
      store.setState({ remainingCount: 0, resetTimeMs });
    }
  }

  async function sendText(text: string): Promise<void> {
    const deviceId = usage.deviceId ?? system.createUuid();
    store.setState({ deviceId });
    setResult(null);
    setIsSending(true);
    const newResult = await sendAiRequest(api, text, deviceId);
    recordUsage(newResult);
    if (newResult.status !== 'limitReached') setResult(newResult);
    setIsSending(false);
  }

  return { result, isSending, remainingCount, resetTimeMs: usage.resetTimeMs, sendText };
}
