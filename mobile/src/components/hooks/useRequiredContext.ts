import { use, type Context } from 'react';

export function useRequiredContext<TValue>(
  context: Context<TValue | null>,
  contextName: string,
): TValue {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
