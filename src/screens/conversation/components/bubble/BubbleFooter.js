import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Text } from '../../../../components';
import { getFirstName } from '../../../../format';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useFormat } from '../../../../hooks/useFormat';
import { useUser } from '../../../../hooks/useSharedData';
import { selectIsOnline } from '../../../../redux/connectionSlice';
import { colors, radius, spacing } from '../../../../theme';
import { TextLine } from '../TextLine';
import { useBubble } from './BubbleContext';
import { isAutomated } from './palettes';

const STATUS_ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, read: CheckCheck };

// Blue ticks would vanish on a cyan bubble, so `read` is the ticks on a filled pill.
function StatusIcon({ status }) {
  const { t } = useTranslation('conversation');
  const { palette } = useBubble();
  const isRead = status === 'read';
  return (
    <View
      role="img"
      accessibilityLabel={t(`statuses.${status}`)}
      style={isRead && [styles.read, { backgroundColor: colors[palette.highlight] }]}
    >
      <Icon
        icon={STATUS_ICONS[status]}
        size={14}
        color={isRead ? palette.onHighlight : palette.muted}
      />
    </View>
  );
}

function AiTag() {
  const { t } = useTranslation();
  return (
    <View testID="ai-tag" style={styles.tag}>
      <Icon icon={Sparkles} size={12} color="ai" />
      <Text variant="micro" weight="semibold" color="ai">
        {t('ai')}
      </Text>
    </View>
  );
}

function useFooterParts(message) {
  const { t } = useTranslation('conversation');
  const { formatTime } = useFormat();
  const { createdAt, deletedAt, editedAt, isUnsent, kind, origin, status, userId } = message;
  const isOwn = useCurrentUser()?.id === userId;
  const authorName = getFirstName(useUser(userId)?.displayName);
  // While online a send is confirmed in a moment, and the word would only flicker.
  const showsStatus = useSelector(
    (state) => status === 'failed' || (isUnsent && !selectIsOnline(state)),
  );
  return [
    !isOwn && authorName,
    kind === 'note' && t('bubble.onlyTeam'),
    origin === 'echo' && t('origins.echo'),
    message.markedWrong && t('bubble.markedWrong'),
    editedAt && !deletedAt && t('bubble.edited'),
    showsStatus ? t(`statuses.${status}`) : formatTime(createdAt),
  ];
}

/** @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props */
export function BubbleFooter({ message }) {
  const { t } = useTranslation('conversation');
  const { palette, onLongPress } = useBubble();
  const { author, deletedAt, direction, kind, status } = message;
  return (
    <View
      accessible
      accessibilityHint={t('bubble.actions')}
      accessibilityActions={[{ name: 'activate', label: t('bubble.actions') }]}
      style={styles.footer}
      onAccessibilityAction={onLongPress}
    >
      {author === 'ai' && !isAutomated(message) && <AiTag />}
      {kind === 'note' && <Icon icon={Lock} size={11} color={palette.muted} />}
      <TextLine
        parts={useFooterParts(message)}
        variant="micro"
        color={palette.muted}
        style={styles.text}
      />
      {direction === 'out' && !deletedAt && status in STATUS_ICONS && (
        <StatusIcon status={status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginTop: -2,
  },
  text: { flexShrink: 1 },
  tag: { flexDirection: 'row', alignItems: 'center', gap: 3, marginEnd: spacing.xs },
  read: { paddingHorizontal: spacing.xs, borderRadius: radius.pill },
});
