import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { MINUTE_MS } from '@Constants/durations';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [NowContext, useNow] = createRequiredContext<number>('NowContext');

/** `useNow` returns the time in milliseconds, updated each minute and on return to the app. */
export { useNow };

export function NowProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, system } = useServices();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate(): void {
      timer = setTimeout(updateTime, MINUTE_MS - (clock.getTime() % MINUTE_MS));
    }

    function updateTime(): void {
      clearTimeout(timer);
      setNow(clock.getTime());
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = system.subscribeToForeground(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, system]);

  return <NowContext value={now}>{children}</NowContext>;
}
