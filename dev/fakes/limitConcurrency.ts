import type { HttpService } from '@Services/HttpService';

/** OkHttp's default `maxRequestsPerHost`, which applies on Android. */
const MAX_CONCURRENT_REQUESTS = 5;

/** Queues requests past the limit. An aborted request releases its slot or leaves the queue. */
export function limitConcurrency(sendRequest: HttpService['fetch']): HttpService['fetch'] {
  const activeTasks = new Set<() => void>();
  const queuedTasks = new Set<() => void>();

  function startQueuedTasks(): void {
    for (const runTask of queuedTasks) {
      if (activeTasks.size >= MAX_CONCURRENT_REQUESTS) return;
      queuedTasks.delete(runTask);
      activeTasks.add(runTask);
      runTask();
    }
  }

  return (request) =>
    new Promise((resolve, reject) => {
      function runTask(): void {
        void sendRequest(request).then(resolve, reject).finally(removeTask);
      }

      function removeTask(): void {
        activeTasks.delete(runTask);
        queuedTasks.delete(runTask);
        startQueuedTasks();
      }

      request.signal.addEventListener('abort', () => {
        reject(request.signal.reason);
        removeTask();
      });
      queuedTasks.add(runTask);
      startQueuedTasks();
    });
}
