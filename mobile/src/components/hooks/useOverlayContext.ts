import { use, type Context } from 'react';

/** Reads one of the contexts that OverlayHost provides. */
export function useOverlayContext<TValue>(context: Context<TValue | null>): TValue {
  const value = use(context);
  if (value === null) throw new Error('component must be rendered inside OverlayHost');
  return value;
}
