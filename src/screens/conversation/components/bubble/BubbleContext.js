import { createContext, useContext } from 'react';

export const BubbleContext = createContext(null);

/** The enclosing bubble's `palette`, and its `onLongPress` for the controls inside it. */
export function useBubble() {
  return useContext(BubbleContext);
}
