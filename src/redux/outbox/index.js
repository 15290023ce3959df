import './delivery';

export { persistAttachment } from './persistedFiles';
export {
  itemRemoved,
  itemRetried,
  outboxReducer,
  selectHasFailedMessage,
  selectOutboxItems,
  selectUnsentCount,
} from './outboxSlice';
export { queueMessage } from './queueMessage';
