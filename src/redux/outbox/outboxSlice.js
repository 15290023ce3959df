import { createSlice } from '@reduxjs/toolkit';

import { messageReceived, messagesApi } from '../endpoints/messages';
import { conversationErased } from '../erasedConversations';
import { getListItems } from '../paging';
import { addUserScopeCases } from '../userScope';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} OutboxItem A message or note that the server has not confirmed.
 * @property {string} clientId Stays the same across retries, so the server stores the item once.
 * @property {string} conversationId
 * @property {string} userId
 * @property {'message' | 'note'} kind
 * @property {string} text With a template, its rendered text, which is shown but not sent.
 * @property {(Schemas['Attachment'] & {file?: object})[]} attachments One without a `fileId` is
 *   uploaded from `file`, a LocalFile.
 * @property {Schemas['QuotedMessage'] & {id: string}} [replyTo]
 * @property {boolean} [isCorrection]
 * @property {Schemas['TemplateInput']} [template]
 * @property {number} [uploadProgress] From 0 to 1, over all attachments.
 * @property {string} [failureCode] Set while the item waits for the user to retry or remove it.
 * @property {string} createdAt
 */

const initialState = { userId: null, items: [] };

/** A reducer that runs `recipe(item, payload)` on `payload.clientId`'s item, if it still exists. */
function createItemReducer(recipe) {
  return ({ items }, { payload }) => {
    const item = items.find(({ clientId }) => clientId === payload.clientId);
    if (item) {
      recipe(item, payload);
    }
  };
}

function removeItem({ items }, { clientId }) {
  const index = items.findIndex((item) => item.clientId === clientId);
  if (index !== -1) {
    items.splice(index, 1);
  }
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued({ items }, { payload: item }) {
      items.push(item);
    },
    itemFailed: createItemReducer((item, { failureCode }) => {
      item.failureCode = failureCode;
    }),
    itemRetried: createItemReducer((item) => {
      // The server deletes an upload that no message used, so `not_found` needs a new upload.
      if (item.failureCode === 'not_found') {
        item.attachments.filter(({ file }) => file).forEach((upload) => delete upload.fileId);
      }
      delete item.failureCode;
    }),
    itemRemoved: (state, { payload }) => removeItem(state, payload),
    uploadProgressed: createItemReducer((item, { progress }) => {
      item.uploadProgress = progress;
    }),
    attachmentUploaded: createItemReducer((item, { index, fileId }) => {
      item.attachments[index].fileId = fileId;
    }),
  },
  extraReducers: (builder) => {
    addUserScopeCases(builder, initialState);
    builder.addCase(conversationErased, (state, { payload: erasedId }) => {
      state.items = state.items.filter(({ conversationId }) => conversationId !== erasedId);
    });
    // The server's copy confirms an item by any route, also when the send's response was lost.
    builder
      .addCase(messageReceived, (state, { payload }) => removeItem(state, payload))
      .addMatcher(messagesApi.endpoints.listMessages.matchFulfilled, (state, { payload }) =>
        payload.pages.flatMap(getListItems).forEach((message) => removeItem(state, message)),
      );
  },
  selectors: {
    /** @returns {OutboxItem[]} Oldest first. */
    selectOutboxItems: (state) => state.items,
    selectHasFailedMessage: (state, conversationId) =>
      state.items.some(
        (item) => item.conversationId === conversationId && Boolean(item.failureCode),
      ),
    /** The number of messages that a sign-out would discard. */
    selectUnsentCount: (state) => state.items.length,
  },
});

export const outboxReducer = outboxSlice.reducer;
export const {
  attachmentUploaded,
  itemFailed,
  itemQueued,
  itemRemoved,
  itemRetried,
  uploadProgressed,
} = outboxSlice.actions;
export const { selectHasFailedMessage, selectOutboxItems, selectUnsentCount } =
  outboxSlice.selectors;
