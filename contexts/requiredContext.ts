import { createContext, use } from 'react';

/** A context and the hook that reads it, for a value that has no sensible default. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is not provided`);
    return value;
  }
  return [Context, useValue] as const;
}
