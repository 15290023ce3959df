import './delivery';

export { keepAttachment } from './keptFiles';
export {
  itemRemoved,
  itemRetried,
  outboxReducer,
  selectHasFailedMessage,
  selectOutboxItems,
  selectUnsentCount,
} from './outboxSlice';
export { queueMessage } from './queueMessage';
