import { createContext, useContext } from 'react';

export const ThreadContext = createContext(null);

/**
 * What the parts of an open conversation share. It holds nothing that changes with each message, so
 * reading it does not re-render a bubble.
 *
 * @returns {{
 *   conversationId: string,
 *   contactName: string,
 *   hasTemplates: boolean,
 *   openOverlay: (name: string, props?: object) => void,
 * }} `name` is a key of OVERLAYS in ./components/Overlay.js.
 */
export function useThread() {
  return useContext(ThreadContext);
}
