import { createContext, type ReactNode } from 'react';

/** An element that every Screen draws under the status bar, such as the offline line. */
export const StatusLineContext = createContext<ReactNode>(null);
