import { useDispatch } from 'react-redux';

import { useToast } from '../../../hooks/useToast';
import { useRetryMessageMutation } from '../../../redux/endpoints/messages';
import { itemRetried } from '../../../redux/outbox';

/**
 * Returns a function that queues the failed `message` again, in the outbox or on the server.
 *
 * @param {import('../../../api/schema').components['schemas']['Message']} message
 */
export function useRetry(message) {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const [retryMessage] = useRetryMessageMutation();
  return () =>
    message.isUnsent
      ? dispatch(itemRetried({ clientId: message.clientId }))
      : retryMessage(message.id).unwrap().catch(showError);
}
