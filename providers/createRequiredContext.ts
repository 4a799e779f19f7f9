import { createContext, use } from 'react';

/** Returns a context and a hook that reads it and throws outside `providerName`. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === undefined) throw new Error(`Expected a ${providerName} ancestor, found none`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
