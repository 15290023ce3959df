import { useDispatch } from 'react-redux';

import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  compositionSent,
  getInputText,
  revisionDetached,
  revisionEnded,
} from '../../../redux/composerSlice';
import { useEditDraftMutation } from '../../../redux/endpoints/drafts';
import { useEditMessageMutation } from '../../../redux/endpoints/messages';
import { queueMessage } from '../../../redux/outbox';
import { useThread } from '../ThreadContext';
import { useSendErrorHandler } from './useSendErrorHandler';

/** Sends what the composer holds. The composer is cleared only once its content is safe. */
export function useSubmitComposition(composition) {
  const dispatch = useDispatch();
  const { conversationId } = useThread();
  const isOnline = useIsOnline();
  const handleSendError = useSendErrorHandler();
  const [editMessage, messageEdit] = useEditMessageMutation();
  const [editDraft, draftEdit] = useEditDraftMutation();
  const { kind, attachments, replyTo, revision } = composition;
  const text = getInputText(composition).trim();

  function queueContent(content, clearComposer) {
    if (dispatch(queueMessage({ conversationId, text, ...content }))) {
      dispatch(clearComposer({ conversationId }));
    }
  }

  async function finishRevision(request) {
    const { error } = await request;
    if (!error) {
      dispatch(revisionEnded({ conversationId }));
      return;
    }
    handleSendError(error);
    if (error.code === 'draft_not_pending') {
      dispatch(revisionDetached({ conversationId }));
    }
  }

  const submitters = {
    message: () => queueContent({ attachments, replyTo }, compositionSent),
    note: () => queueContent({ kind }, compositionSent),
    correct: () => queueContent({ replyTo: revision.source, isCorrection: true }, revisionEnded),
    edit: () => finishRevision(editMessage({ messageId: revision.source.id, text })),
    draft: () => finishRevision(editDraft({ draft: revision.source, text })),
  };
  const type = revision?.type ?? kind;
  const hasContent = text !== '' || (type === 'message' && attachments.length > 0);
  const needsConnection = type === 'edit' || type === 'draft';
  const isSubmitting = messageEdit.isLoading || draftEdit.isLoading;

  return {
    submitComposition: submitters[type],
    canSubmit: hasContent && !isSubmitting && (isOnline || !needsConnection),
    canRecord: type === 'message' && !hasContent,
  };
}
