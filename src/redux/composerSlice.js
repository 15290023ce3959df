import { createSlice } from '@reduxjs/toolkit';

import { conversationErased } from './erasedConversations';
import { addUserScopeCases } from './userScope';

/**
 * @typedef {object} Revision Text that the user rewrites while the composer's own text waits.
 * @property {'edit' | 'correct' | 'draft'} type
 * @property {object} source The Draft, or the message's quote.
 * @property {string} text
 * @property {string} initialText
 */

const EMPTY_COMPOSITION = {
  kind: 'message',
  text: '',
  attachments: [],
  replyTo: null,
  /** @type {Revision | null} */
  revision: null,
};

const initialState = { userId: null, compositions: {} };

function isEmpty({ kind, text, attachments, replyTo, revision }) {
  return kind === 'message' && !text && attachments.length === 0 && !replyTo && !revision;
}

function detachRevision({ text, revision }) {
  return { text: [text, revision?.text].filter(Boolean).join('\n'), revision: null };
}

/** Ends the revision in favour of another action, and keeps its text if the user has changed it. */
function interruptRevision(composition) {
  const { revision } = composition;
  return revision?.text === revision?.initialText
    ? { revision: null }
    : detachRevision(composition);
}

/** A reducer that merges `getChanges(composition, payload)` into `payload.conversationId`'s composition. */
function createCompositionReducer(getChanges) {
  return ({ compositions }, { payload }) => {
    const previous = compositions[payload.conversationId] ?? EMPTY_COMPOSITION;
    const next = { ...previous, ...getChanges(previous, payload) };
    if (isEmpty(next)) {
      delete compositions[payload.conversationId];
    } else {
      compositions[payload.conversationId] = next;
    }
  };
}

/** What the user has written but not sent, by conversation. */
const composerSlice = createSlice({
  name: 'composer',
  initialState,
  reducers: {
    kindChanged: createCompositionReducer((_composition, { kind }) => ({ kind })),
    textChanged: createCompositionReducer(({ revision }, { text }) =>
      revision ? { revision: { ...revision, text } } : { text },
    ),
    attachmentsAdded: createCompositionReducer(({ attachments }, payload) => ({
      attachments: [...attachments, ...payload.attachments],
    })),
    attachmentRemoved: createCompositionReducer(({ attachments }, payload) => ({
      attachments: attachments.filter((_attachment, index) => index !== payload.index),
    })),
    replyStarted: createCompositionReducer((composition, { replyTo }) => ({
      ...interruptRevision(composition),
      kind: 'message',
      replyTo,
    })),
    replyEnded: createCompositionReducer(() => ({ replyTo: null })),
    revisionStarted: createCompositionReducer((composition, { revision }) => ({
      ...interruptRevision(composition),
      kind: 'message',
      revision: { ...revision, initialText: revision.text },
    })),
    revisionEnded: createCompositionReducer(() => ({ revision: null })),
    /** Turns the revised text into ordinary text, for when its source is gone. */
    revisionDetached: createCompositionReducer(detachRevision),
    /** A note takes only the text, so the quote and the attachments wait for the next message. */
    compositionSent: createCompositionReducer(({ kind }) =>
      kind === 'note' ? { text: '' } : EMPTY_COMPOSITION,
    ),
  },
  extraReducers: (builder) => {
    addUserScopeCases(builder, initialState);
    builder.addCase(conversationErased, ({ compositions }, { payload: erasedId }) => {
      delete compositions[erasedId];
    });
  },
  selectors: {
    selectCompositions: (state) => state.compositions,
    selectComposition: (state, conversationId) =>
      state.compositions[conversationId] ?? EMPTY_COMPOSITION,
  },
});

export const composerReducer = composerSlice.reducer;
export const {
  attachmentRemoved,
  attachmentsAdded,
  compositionSent,
  kindChanged,
  replyEnded,
  replyStarted,
  revisionDetached,
  revisionEnded,
  revisionStarted,
  textChanged,
} = composerSlice.actions;
export const { selectComposition, selectCompositions } = composerSlice.selectors;

/** The text in the composer's input. */
export const getInputText = ({ revision, text }) => revision?.text ?? text;
