/**
 * Rejects after `timeoutMs`, whether or not `operation` observes its signal. That signal aborts at
 * the timeout, or with `callerSignal`.
 */
export function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  callerSignal?.addEventListener('abort', () => controller.abort());
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`Operation exceeded timeoutMs ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
