import { skipToken } from '@reduxjs/toolkit/query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Card, Icon, Text, Touchable } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { revisionStarted, selectComposition } from '../../../../redux/composerSlice';
import {
  useApproveDraftMutation,
  useDiscardDraftMutation,
  useGetDraftQuery,
} from '../../../../redux/endpoints/drafts';
import { selectOutboxItems } from '../../../../redux/outbox';
import { colors, spacing, TOUCH_TARGET } from '../../../../theme';
import { useSendErrorHandler } from '../../hooks/useSendErrorHandler';
import { useThread } from '../../ThreadContext';
import { DraftConfidence } from './DraftConfidence';

function Detail({ icon, text }) {
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size={13} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.shrinkable}>
        {text}
      </Text>
    </View>
  );
}

function DraftActions({ draft }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const { conversationId, openOverlay } = useThread();
  const isOnline = useIsOnline();
  const handleError = useSendErrorHandler();
  const [approveDraft, approval] = useApproveDraftMutation();
  const [discardDraft, discarding] = useDiscardDraftMutation();
  const disabled = !isOnline || approval.isLoading || discarding.isLoading;
  const revision = { type: 'draft', source: draft, text: draft.text };

  return (
    <View>
      <View style={styles.source}>
        {draft.entryTitle && (
          <Detail icon={BookOpen} text={t('draft.entry', { title: draft.entryTitle })} />
        )}
        <Touchable
          disabled={disabled}
          style={styles.link}
          onPress={() => openOverlay('answers', { draft })}
        >
          <Text variant="caption" weight="semibold" color="accent">
            {t('draft.chooseAnswer')}
          </Text>
        </Touchable>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('draft.approve')}
          icon={Check}
          compact
          disabled={disabled}
          loading={approval.isLoading}
          style={styles.approve}
          onPress={() => approveDraft({ draft }).unwrap().catch(handleError)}
        />
        <View style={styles.secondaryButtons}>
          <Button
            label={t('draft.edit')}
            variant="secondary"
            compact
            disabled={disabled}
            style={styles.button}
            onPress={() => dispatch(revisionStarted({ conversationId, revision }))}
          />
          <Button
            label={t('draft.discard')}
            variant="ghost"
            compact
            disabled={disabled}
            style={styles.button}
            onPress={() => discardDraft({ draft }).unwrap().catch(handleError)}
          />
        </View>
      </View>
    </View>
  );
}

// The server discards the draft when a person's reply arrives, so a queued one already replaces it.
function selectIsDraftReplaced(state, conversationId, draftId) {
  const isQueuedReply = (item) =>
    item.conversationId === conversationId && item.kind === 'message' && !item.failureCode;
  return (
    selectComposition(state, conversationId).revision?.source.id === draftId ||
    selectOutboxItems(state).some(isQueuedReply)
  );
}

/** The pending draft `draftId`, unless the user is editing it or has answered in its place. */
export const DraftCard = memo(function DraftCard({ draftId }) {
  const { t } = useTranslation('conversation');
  const { conversationId } = useThread();
  const draft = useGetDraftQuery(draftId ?? skipToken).currentData;
  const isReplaced = useSelector((state) => selectIsDraftReplaced(state, conversationId, draftId));
  if (draft?.state !== 'pending' || isReplaced) {
    return null;
  }
  return (
    <Card testID="draft-card" style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Sparkles} size={17} color="warning" />
        <Text role="heading" variant="label" weight="semibold" style={styles.title}>
          {t('draft.title')}
        </Text>
        <DraftConfidence confidence={draft.confidence} />
      </View>
      <Text align="content">{draft.text}</Text>
      <View>
        <Detail icon={Info} text={t(`holdReasons.${draft.holdReason}`)} />
        <DraftActions draft={draft} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    borderColor: colors.warningBorder,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  shrinkable: { flexShrink: 1 },
  source: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  link: { minHeight: TOUCH_TARGET, maxWidth: '60%', justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  approve: { flexGrow: 8 },
  // In a long language these two move to a second line together.
  secondaryButtons: { maxWidth: '100%', flexGrow: 1, flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
