import { i18n } from '../../i18n';
import { selectCurrentUser } from '../sessionSlice';
import { showToast } from '../toastSlice';
import { itemQueued, selectOutboxItems } from './outboxSlice';

// redux-persist serializes twice, which at most doubles the size, and Android reads back 2 MB.
const MAX_OUTBOX_BYTES = 900_000;

/**
 * Puts a message or note in the outbox. The thunk returns false when the outbox is full.
 *
 * @param {Partial<import('./outboxSlice').OutboxItem> & {conversationId: string}} content
 */
export function queueMessage(content) {
  return (dispatch, getState, { flushPersistence, services }) => {
    const item = {
      kind: 'message',
      text: '',
      attachments: [],
      ...content,
      clientId: services.createUuid(),
      userId: selectCurrentUser(getState()).id,
      createdAt: new Date().toISOString(),
    };
    const serializedItems = JSON.stringify([...selectOutboxItems(getState()), item]);
    if (new TextEncoder().encode(serializedItems).length > MAX_OUTBOX_BYTES) {
      dispatch(showToast(i18n.t('conversation:composer.outboxFull'), 'error'));
      return false;
    }
    dispatch(itemQueued(item));
    flushPersistence();
    return true;
  };
}
