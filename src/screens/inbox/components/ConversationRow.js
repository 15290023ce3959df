import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar, Badge, CountBadge, Icon, Text } from '../../../components';
import { getFirstName } from '../../../format';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useSharedData';
import { selectHasFailedMessage } from '../../../redux/outbox';
import { colors, spacing } from '../../../theme';

function RowTime({ conversation, showsWait }) {
  const { t } = useTranslation('inbox');
  const { formatDuration, formatRelativeTime } = useFormat();
  const now = useNow();
  if (showsWait) {
    const minutes = Math.floor((now - Date.parse(conversation.needsReplySince)) / 60_000);
    return (
      <Text variant="caption" color="warning">
        {t('waiting', { duration: formatDuration(Math.max(minutes, 1) * 60) })}
      </Text>
    );
  }
  return (
    <Text variant="caption" color={conversation.unreadCount > 0 ? 'accent' : 'textMuted'}>
      {formatRelativeTime(conversation.lastMessageAt, now)}
    </Text>
  );
}

function Snippet({ conversation }) {
  const { t } = useTranslation('inbox');
  const { lastAuthor, lastUserId, lastSnippet, lastContentType, unreadCount } = conversation;
  const isOwn = useCurrentUser().id === lastUserId;
  const teammateName = getFirstName(useUser(lastUserId)?.displayName);
  const senderName = { ai: t('common:ai'), user: isOwn ? t('common:you') : teammateName }[
    lastAuthor
  ];
  const placeholder = lastAuthor ? t(`common:contentTypes.${lastContentType}`) : t('noMessages');
  // The sender is a Text of its own, so that the message keeps its own direction.
  return (
    <View style={styles.fill}>
      {Boolean(senderName) && (
        <Text size={14} color="textMuted" numberOfLines={1} style={styles.sender}>
          {t('sender', { name: senderName })}
        </Text>
      )}
      <Text
        size={14}
        color={unreadCount > 0 ? 'textSecondary' : 'textMuted'}
        numberOfLines={1}
        style={styles.text}
      >
        {lastSnippet || placeholder}
      </Text>
    </View>
  );
}

function Assignee({ assigneeId }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const teammate = useUser(assigneeId);
  const isOwn = assigneeId === currentUser.id;
  const name = (isOwn ? currentUser : teammate)?.displayName ?? '';
  return (
    <View testID="assignee" style={styles.fill}>
      {assigneeId ? (
        <Avatar name={name} size={20} />
      ) : (
        <Icon icon={CircleDashed} color="textMuted" />
      )}
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.text}>
        {!assigneeId && t('common:unassigned')}
        {isOwn ? t('common:you') : name}
      </Text>
    </View>
  );
}

function StatusBadge({ conversation }) {
  const { t } = useTranslation('inbox');
  if (useSelector((state) => selectHasFailedMessage(state, conversation.id))) {
    return <Badge tone="danger" icon={CircleAlert} label={t('conversation:statuses.failed')} />;
  }
  if (conversation.pendingDraftId) {
    return <Badge tone="warning" icon={Clock} label={t('filters.awaiting_approval')} />;
  }
  return conversation.mode === 'ai' ? (
    <Badge tone="ai" icon={Sparkles} label={t('common:ai')} />
  ) : null;
}

function ReminderMarker() {
  const { t } = useTranslation('inbox');
  return (
    <View role="img" accessibilityLabel={t('reminderSet')}>
      <Icon icon={AlarmClock} size={15} color="textMuted" />
    </View>
  );
}

/** @param {{conversation: import('../../../api/schema').components['schemas']['Conversation']}} props */
export function ConversationRow({
  conversation,
  showsWait,
  accessibilityActions,
  onAccessibilityAction,
  onPress,
}) {
  return (
    <Pressable
      role="button"
      testID="conversation-row"
      accessibilityActions={accessibilityActions}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      onAccessibilityAction={onAccessibilityAction}
      onPress={onPress}
    >
      <Avatar name={conversation.contactName} channelType={conversation.channelType} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight="semibold" numberOfLines={1} style={styles.text}>
            {conversation.contactName}
          </Text>
          <RowTime conversation={conversation} showsWait={showsWait} />
        </View>
        <View style={styles.line}>
          <Snippet conversation={conversation} />
          {conversation.unreadCount > 0 && <CountBadge count={conversation.unreadCount} />}
        </View>
        <View style={styles.line}>
          <Assignee assigneeId={conversation.assigneeId} />
          {conversation.remindAt && <ReminderMarker />}
          <StatusBadge conversation={conversation} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  pressed: { backgroundColor: colors.surface },
  lines: { flex: 1 },
  line: { minHeight: 23, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  sender: { maxWidth: '40%' },
  text: { flex: 1 },
});
