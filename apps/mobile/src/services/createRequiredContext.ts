import { createContext, useContext, type Provider } from 'react';

/** Returns a provider, and a hook that throws outside that provider. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`The component must be rendered inside ${name}`);
    return value;
  }
  return [Context.Provider, useRequiredContext];
}
