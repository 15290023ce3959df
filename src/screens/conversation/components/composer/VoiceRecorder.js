import { useNavigation, usePreventRemove } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { IconButton, Skeleton, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToast } from '../../../../hooks/useToast';
import { attachmentsAdded, replyEnded } from '../../../../redux/composerSlice';
import { persistAttachment, queueMessage } from '../../../../redux/outbox';
import { useServices } from '../../../../services/ServicesContext';
import { colors, radius, spacing } from '../../../../theme';
import { useThread } from '../../ThreadContext';

// Android's recorder fails when it is stopped before it has received any audio.
const MIN_DURATION_MS = 500;

/** Records from the moment it mounts, until the voice note is sent or discarded or the screen is left. */
export function VoiceRecorder({ replyTo, onClose }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const completionRef = useRef(null);
  const { formatTimer } = useFormat();
  const { showToast } = useToast();
  const { conversationId } = useThread();
  const { audio, haptics } = useServices();
  const { durationMs, startRecording, stopRecording } = audio.useRecorder();
  const [isSending, setIsSending] = useState(false);

  function handleFailure() {
    showToast(t('voice.failed'), 'error');
    onClose();
  }

  const handleMount = useEffectEvent(() => {
    haptics.playImpact();
    startRecording().catch(handleFailure);
  });
  useEffect(() => handleMount(), []);

  async function storeRecording(shouldSend) {
    const file = await stopRecording();
    const attachments = [await dispatch(persistAttachment(file, { kind: 'voice', durationMs }))];
    if (shouldSend && dispatch(queueMessage({ conversationId, attachments, replyTo }))) {
      dispatch(replyEnded({ conversationId }));
    } else {
      dispatch(attachmentsAdded({ conversationId, attachments }));
    }
  }

  /** A recording that is not sent waits in the composer. Later calls await the first. */
  function finishRecording({ shouldSend }) {
    setIsSending(true);
    completionRef.current ??= Promise.resolve(
      durationMs >= MIN_DURATION_MS && storeRecording(shouldSend),
    ).then(onClose, handleFailure);
    return completionRef.current;
  }

  usePreventRemove(true, ({ data }) =>
    finishRecording({ shouldSend: false }).then(() => navigation.dispatch(data.action)),
  );
  const handleBlur = useEffectEvent(() => finishRecording({ shouldSend: false }));
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  return (
    <View style={styles.row}>
      <View style={styles.frame}>
        <IconButton
          icon={Trash}
          size={20}
          color="danger"
          label={t('voice.discard')}
          disabled={isSending}
          onPress={onClose}
        />
        <Text color="textSecondary" numberOfLines={1} style={styles.label}>
          {t('voice.recording')}
        </Text>
        <Skeleton width={10} height={10} style={styles.indicator} />
        <Text role="timer" weight="semibold" style={styles.timer}>
          {formatTimer(durationMs / 1000)}
        </Text>
      </View>
      <IconButton
        icon={SendHorizontal}
        mirrored
        variant="primary"
        label={t('composer.send')}
        disabled={isSending || durationMs < MIN_DURATION_MS}
        onPress={() => finishRecording({ shouldSend: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.input,
  },
  label: { flex: 1 },
  indicator: { marginHorizontal: spacing.sm, backgroundColor: colors.danger },
  timer: { fontVariant: ['tabular-nums'] },
});
