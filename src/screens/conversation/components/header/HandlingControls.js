import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Icon, Text, Touchable } from '../../../../components';
import { getFirstName } from '../../../../format';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useChannel, useUser } from '../../../../hooks/useSharedData';
import { useToast } from '../../../../hooks/useToast';
import {
  useReturnConversationToAiMutation,
  useTakeOverConversationMutation,
} from '../../../../redux/endpoints/conversations';
import { colors, radius, spacing, TOUCH_TARGET } from '../../../../theme';
import { useThread } from '../../ThreadContext';

const MIN_STATUS_TEXT_WIDTH = 78;

function AssigneeButton({ assigneeId, disabled }) {
  const { t } = useTranslation('conversation');
  const { openOverlay } = useThread();
  const name = useUser(assigneeId)?.displayName ?? '';
  const assigneeLabel = useCurrentUser()?.id === assigneeId ? t('common:you') : getFirstName(name);
  const label = assigneeId ? assigneeLabel : t('common:unassigned');
  return (
    <Touchable
      accessibilityLabel={t('assignee.label', { name: label })}
      disabled={disabled}
      style={styles.target}
      onPress={() => openOverlay('assignee')}
    >
      <View style={[styles.pill, styles.assignee]}>
        {assigneeId ? (
          <Avatar name={name} size={22} />
        ) : (
          <Icon icon={CircleDashed} color="textSecondary" />
        )}
        <Text
          variant="label"
          weight="semibold"
          color="textSecondary"
          numberOfLines={1}
          style={styles.text}
        >
          {label}
        </Text>
        <Icon icon={ChevronDown} size={15} color="textSecondary" />
      </View>
    </Touchable>
  );
}

/** Takes the space between the two buttons, and shows only its icon where that is too narrow. */
function AiStatus({ isReplying }) {
  const { t } = useTranslation('conversation');
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const color = isReplying ? 'ai' : 'textMuted';
  const label = isReplying ? t('mode.aiReplying') : t('mode.aiOff');
  return (
    <View
      accessible
      accessibilityLabel={label}
      style={styles.status}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Icon icon={Sparkles} size={14} color={color} />
      {width >= MIN_STATUS_TEXT_WIDTH * fontScale && (
        <Text variant="caption" color={color} numberOfLines={2} style={styles.text}>
          {label}
        </Text>
      )}
    </View>
  );
}

function ModeButton({ conversation, disabled }) {
  const { t } = useTranslation('conversation');
  const { showError } = useToast();
  const [takeOver] = useTakeOverConversationMutation();
  const [returnToAi] = useReturnConversationToAiMutation();
  const isAiMode = conversation.mode === 'ai';
  const switchMode = isAiMode ? takeOver : returnToAi;
  return (
    <Touchable
      disabled={disabled}
      style={styles.target}
      onPress={() => switchMode({ conversationId: conversation.id }).unwrap().catch(showError)}
    >
      <View style={[styles.pill, styles.mode]}>
        <Text
          variant="label"
          weight="semibold"
          color="accent"
          numberOfLines={1}
          style={styles.text}
        >
          {isAiMode ? t('mode.takeOver') : t('mode.returnToAi')}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * Who handles the conversation: its assignee, and the AI or a person.
 *
 * @param {{conversation: import('../../../../api/schema').components['schemas']['Conversation']}} props
 */
export function HandlingControls({ conversation }) {
  const isOffline = !useIsOnline();
  const channel = useChannel(conversation.channelId);
  return (
    <View style={styles.row}>
      <AssigneeButton assigneeId={conversation.assigneeId} disabled={isOffline} />
      {conversation.mode === 'ai' && channel && <AiStatus isReplying={channel.autoSend} />}
      <ModeButton conversation={conversation} disabled={isOffline} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  target: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  assignee: {
    paddingStart: 6,
    paddingEnd: 10,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  mode: {
    paddingHorizontal: 14,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  status: { flex: 1, minWidth: 14, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
