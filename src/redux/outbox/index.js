import './delivery';

export { keepAttachment } from './keptFiles';
export {
  itemRemoved,
  itemRetried,
  outboxReducer,
  selectOutboxItems,
  selectUnsentCount,
} from './outboxSlice';
export { queueMessage } from './queueMessage';
