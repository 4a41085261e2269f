import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { createSession, type Session } from './session';

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export { useSession };

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    onlineManager.setEventListener(services.connectivity.subscribe);
    focusManager.setEventListener(services.system.subscribeToForeground);
  }, [services]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
