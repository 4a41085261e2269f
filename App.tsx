import type { ReactNode } from 'react';

import { AppProviders } from '@Contexts/AppProviders';
import { NavigationRoot } from '@Routes/NavigationRoot';
import type { Services } from '@Services/Services';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <NavigationRoot />
    </AppProviders>
  );
}
