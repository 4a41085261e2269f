import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from '@Contexts/AppProviders';
import { usePendingLink } from '@Routes/hooks/usePendingLink';
import { NavigationRoot } from '@Routes/NavigationRoot';
import { Recovery } from '@Screens/Recovery/Recovery';
import type { Services } from '@Services/Services';

export function App({ services }: { services: Services }): ReactNode {
  const pendingLink = usePendingLink(services.launch);
  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={Recovery}>
        <NavigationRoot pendingLink={pendingLink} />
      </ErrorBoundary>
    </AppProviders>
  );
}
