import { useContext, type Context } from 'react';

/** For a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error('A context is used outside its provider');
  }
  return value;
}
