import { type Context, createContext, useContext } from 'react';

/** Returns a context and a hook that throws when no provider is mounted. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
