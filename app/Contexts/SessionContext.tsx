import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { createSession, type Session } from './session';

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
const [RestartContext, useRestartSession] = createRequiredContext<() => void>('RestartContext');

/** `useRestartSession` returns a function that remounts the tree with a new `Session`. */
export { useRestartSession, useSession };

function SessionInstance({ children }: PropsWithChildren): ReactNode {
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

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <RestartContext value={() => setRestartCount((count) => count + 1)}>
      <SessionInstance key={restartCount}>{children}</SessionInstance>
    </RestartContext>
  );
}
