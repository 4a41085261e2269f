import type { ReactNode } from 'react';

import { UpdateStatus, type UpdateStatusProps } from './UpdateStatus';

/** The update status of offline or stale data. `SourceFooter` shows the time of current data. */
export function OutdatedStatus({ query }: Pick<UpdateStatusProps, 'query'>): ReactNode {
  return (query.isOffline || query.isStale) && <UpdateStatus query={query} />;
}
