import { selectCompositions } from '../composerSlice';
import { registerListener } from '../listeners';
import { selectOutboxItems } from './outboxSlice';

const MEDIA_KINDS = ['image', 'video', 'audio'];

function getAttachmentKind({ mime }) {
  return MEDIA_KINDS.find((kind) => mime.startsWith(`${kind}/`)) ?? 'document';
}

/**
 * Copies a LocalFile to durable storage and resolves with its attachment, extended by `fields`. The
 * copy is deleted once it has left both the composer and the outbox.
 */
export function persistAttachment(localFile, fields) {
  return async (_dispatch, _getState, { services }) => {
    const file = await services.files.persistFile(localFile);
    const { uri: url, mime, name, size: sizeBytes = 0 } = file;
    const kind = getAttachmentKind(file);
    return { kind, state: 'ready', url, mime, name, sizeBytes, file, ...fields };
  };
}

function selectPersistedFiles(state) {
  return [...selectOutboxItems(state), ...Object.values(selectCompositions(state))]
    .flatMap(({ attachments }) => attachments)
    .flatMap(({ file }) => file ?? []);
}

registerListener({
  predicate: (_action, state, previousState) =>
    selectOutboxItems(state) !== selectOutboxItems(previousState) ||
    selectCompositions(state) !== selectCompositions(previousState),
  effect: (_action, { extra, getOriginalState, getState }) => {
    const usedUris = new Set(selectPersistedFiles(getState()).map(({ uri }) => uri));
    const unusedFiles = selectPersistedFiles(getOriginalState()).filter(
      ({ uri }) => !usedUris.has(uri),
    );
    return Promise.all(unusedFiles.map((file) => extra.services.files.removeFile(file)));
  },
});
