import { createContext, useContext, type Context } from 'react';

/** Returns a context without a default, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
