import { useToast } from '../../../hooks/useToast';
import { useThread } from '../ThreadContext';

/** Returns a function that shows why a send was refused, and offers a template where one helps. */
export function useSendErrorHandler() {
  const { hasTemplates, openOverlay } = useThread();
  const { showError } = useToast();
  return (error) => {
    showError(error);
    if (error.code === 'window_closed' && hasTemplates) {
      openOverlay('templates');
    }
  };
}
