import { useEffect, useState } from 'react';

import { DESTINATIONS } from '@Constants/destinations';
import { listQuickActions } from '@Routes/quickActions';
import type { LaunchService } from '@Services/LaunchService';
import { type DeepLink, parseDeepLink } from '@Utils/Navigation/deepLink';

export interface PendingLink {
  link: DeepLink | null;
  clearLink: () => void;
}

/** Holds the latest link until it is opened. It outlives the session, so a link opens only once. */
export function usePendingLink(launch: LaunchService): PendingLink {
  const [link, setLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    const destinationNames = DESTINATIONS.map(({ name }) => name);
    launch.setQuickActions(listQuickActions());
    return launch.subscribeToLinks((url) =>
      setLink((pendingLink) => parseDeepLink(url, destinationNames) ?? pendingLink),
    );
  }, [launch]);

  return { link, clearLink: () => setLink(null) };
}
