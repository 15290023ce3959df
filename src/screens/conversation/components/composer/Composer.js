import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Text } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { useChannel } from '../../../../hooks/useSharedData';
import { getInputText, selectComposition } from '../../../../redux/composerSlice';
import { useServices } from '../../../../services/ServicesContext';
import { colors, spacing } from '../../../../theme';
import { isReplyWindowClosed } from '../../messageRules';
import { useThread } from '../../ThreadContext';
import { AttachmentTray } from './AttachmentTray';
import { ClosedWindowNotice } from './ClosedWindowNotice';
import { ComposerBanner } from './ComposerBanner';
import { InputRow } from './InputRow';
import { KindTabs } from './KindTabs';
import { PresenceLine } from './PresenceLine';
import { VoiceRecorder } from './VoiceRecorder';

function ChannelWarning({ channelId }) {
  const { t } = useTranslation();
  const channel = useChannel(channelId);
  if (!channel || channel.status === 'connected') {
    return null;
  }
  return (
    <View style={styles.warning}>
      <Icon icon={Unplug} size={15} color="warning" />
      <Text variant="caption" color="warning" style={styles.warningText}>
        {t('errors:channel_disconnected')}
      </Text>
    </View>
  );
}

/** @param {{conversation: import('../../../../api/schema').components['schemas']['Conversation']}} props */
export function Composer({ conversation }) {
  const { audio } = useServices();
  const { openOverlay } = useThread();
  const composition = useSelector((state) => selectComposition(state, conversation.id));
  const [isRecording, setIsRecording] = useState(false);
  const isWindowClosed = isReplyWindowClosed(conversation, useNow());
  const isMessage = composition.kind === 'message';

  async function startRecording() {
    if (await audio.requestMicrophonePermission()) {
      setIsRecording(true);
    } else {
      openOverlay('microphone');
    }
  }

  function renderInput() {
    if (isRecording) {
      return <VoiceRecorder replyTo={composition.replyTo} onClose={() => setIsRecording(false)} />;
    }
    if (isMessage && isWindowClosed) {
      return <ClosedWindowNotice unsentText={getInputText(composition)} />;
    }
    return (
      <InputRow
        composition={composition}
        channelType={conversation.channelType}
        onRecord={startRecording}
      />
    );
  }

  return (
    <View style={styles.composer}>
      <View style={styles.tabRow}>
        <KindTabs kind={composition.kind} disabled={isRecording || composition.revision !== null} />
        <PresenceLine />
      </View>
      <View style={styles.content}>
        {isMessage && <ChannelWarning channelId={conversation.channelId} />}
        {isMessage && <ComposerBanner composition={composition} />}
        {isMessage && !composition.revision && (
          <AttachmentTray attachments={composition.attachments} />
        )}
        {renderInput()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingBottom: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  tabRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.gutter,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  warningText: { flex: 1 },
});
