import type { ReactNode } from 'react';

import { ErrorBoundary } from '@Components/ErrorBoundary';
import { AppProviders } from '@Contexts/AppProviders';
import { NavigationRoot } from '@Routes/NavigationRoot';
import { usePendingLink } from '@Routes/usePendingLink';
import { Recovery } from '@Screens/Recovery/Recovery';
import type { Services } from '@Services/Services';

export function App({ services }: { services: Services }): ReactNode {
  const pendingLink = usePendingLink(services.launch);
  return (
    <AppProviders services={services}>
      <ErrorBoundary renderFallback={(onRetry) => <Recovery onRetry={onRetry} />}>
        <NavigationRoot pendingLink={pendingLink} />
      </ErrorBoundary>
    </AppProviders>
  );
}
