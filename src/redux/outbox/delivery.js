import { isAnyOf } from '@reduxjs/toolkit';

import { toApiError } from '../../api/apiError';
import { i18n } from '../../i18n';
import { selectIsOnline } from '../connectionSlice';
import { createUploadRequest } from '../endpoints/files';
import { receiveMessage } from '../endpoints/messages';
import { checkConversation } from '../erasedConversations';
import { realtimeConnected, registerListener } from '../listeners';
import { selectOpenConversationId } from '../notificationsSlice';
import { selectCurrentUser } from '../sessionSlice';
import { showToast } from '../toastSlice';
import {
  attachmentUploaded,
  itemFailed,
  itemQueued,
  itemRetried,
  selectOutboxItems,
  uploadProgressed,
} from './outboxSlice';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// Each change of the progress is written to storage with the outbox, so it moves in steps.
const PROGRESS_STEP_COUNT = 20;

/** The IDs of the conversations that are being flushed, by each store's `extra` argument. */
const activeFlushes = new WeakMap();

const selectCanSend = (state) => selectIsOnline(state) && Boolean(selectCurrentUser(state));
const isFlushTrigger = isAnyOf(itemQueued, itemRetried, realtimeConnected);

function shouldFlush(action, state, previousState) {
  return selectCanSend(state) && (isFlushTrigger(action) || !selectCanSend(previousState));
}

function selectHasItem(state, clientId) {
  return selectOutboxItems(state).some((item) => item.clientId === clientId);
}

// A failed item waits for the user and does not hold back the ones after it.
function selectNextItem(state, conversationId) {
  const isNext = (item) => item.conversationId === conversationId && !item.failureCode;
  return selectCanSend(state) ? selectOutboxItems(state).find(isNext) : undefined;
}

function isTransient({ status, code }, state) {
  return (
    code === 'network' || status === 401 || status === 429 || (!status && !selectCanSend(state))
  );
}

function createSendRequest(item) {
  const { clientId, conversationId, kind, text, attachments, replyTo, isCorrection, template } =
    item;
  if (kind === 'note') {
    return {
      url: `/conversations/${conversationId}/notes`,
      method: 'POST',
      body: { clientId, text },
    };
  }
  const fileIds = attachments.length > 0 ? attachments.map(({ fileId }) => fileId) : undefined;
  const content = template ? { template } : { text, fileIds, replyToId: replyTo?.id, isCorrection };
  return {
    url: `/conversations/${conversationId}/messages`,
    method: 'POST',
    body: { clientId, ...content },
  };
}

async function uploadAttachment({ clientId, attachments }, index, { dispatch, extra, getState }) {
  const controller = new AbortController();
  function reportProgress(ratio) {
    if (!selectHasItem(getState(), clientId)) {
      controller.abort();
    }
    const stepCount = Math.floor(((index + ratio) / attachments.length) * PROGRESS_STEP_COUNT);
    dispatch(uploadProgressed({ clientId, progress: stepCount / PROGRESS_STEP_COUNT }));
  }
  const { file, kind } = attachments[index];
  reportProgress(0);
  const request = createUploadRequest({
    file,
    isVoice: kind === 'voice',
    onProgress: reportProgress,
  });
  const { fileId } = await extra.apiClient.sendRequest({ ...request, signal: controller.signal });
  dispatch(attachmentUploaded({ clientId, index, fileId }));
}

/** Makes the item's next request: an upload while one is missing, and then the send. */
async function sendNextRequest(item, listenerApi) {
  const uploadIndex = item.attachments.findIndex(({ fileId }) => !fileId);
  if (uploadIndex === -1) {
    const message = await listenerApi.extra.apiClient.sendRequest(createSendRequest(item));
    listenerApi.dispatch(receiveMessage(message));
  } else {
    await uploadAttachment(item, uploadIndex, listenerApi);
  }
}

function failItem({ clientId, conversationId }, failureCode, { dispatch, getState }) {
  // An event may have confirmed the item while its request was timing out.
  if (!selectHasItem(getState(), clientId)) {
    return;
  }
  dispatch(itemFailed({ clientId, failureCode }));
  if (selectOpenConversationId(getState()) !== conversationId) {
    dispatch(showToast(i18n.t('conversation:composer.sendFailed'), 'error'));
  }
  if (failureCode === 'not_found') {
    dispatch(checkConversation(conversationId));
  }
}

async function flushConversation(conversationId, activeIds, listenerApi) {
  const { condition, getState, signal } = listenerApi;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let item = selectNextItem(getState(), conversationId);
  activeIds.add(conversationId);
  while (item && !signal.aborted) {
    const error = await sendNextRequest(item, listenerApi).catch(toApiError);
    if (!error) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else if (isTransient(error, getState())) {
      await condition(shouldFlush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      failItem(item, error.code, listenerApi);
    }
    item = selectNextItem(getState(), conversationId);
  }
  activeIds.delete(conversationId);
}

/** Sends each conversation's items in order. A long upload holds back only its own conversation. */
function flushOutbox(_action, listenerApi) {
  const { extra, getState } = listenerApi;
  const activeIds = activeFlushes.get(extra) ?? new Set();
  activeFlushes.set(extra, activeIds);
  const conversationIds = new Set(selectOutboxItems(getState()).map((item) => item.conversationId));
  return Promise.all(
    [...conversationIds]
      .filter((conversationId) => !activeIds.has(conversationId))
      .map((conversationId) => flushConversation(conversationId, activeIds, listenerApi)),
  );
}

registerListener({ predicate: shouldFlush, effect: flushOutbox });
