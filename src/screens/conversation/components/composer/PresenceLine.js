import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../../components';
import { getFirstName } from '../../../../format';
import { useUser } from '../../../../hooks/useSharedData';
import { usePresence } from '../../hooks/usePresence';
import { useThread } from '../../ThreadContext';

/** Names a teammate who has the conversation open, a typing one first, and counts the others. */
export function PresenceLine() {
  const { t } = useTranslation('conversation');
  const teammates = usePresence(useThread().conversationId);
  const shown = teammates.find(({ state }) => state === 'typing') ?? teammates[0];
  const name = getFirstName(useUser(shown?.userId)?.displayName);
  if (!name) {
    return null;
  }
  const isTyping = shown.state === 'typing';
  const text = t(`presence.${shown.state}`, { name });
  const otherCount = teammates.length - 1;
  return (
    <View aria-live="polite" style={styles.line}>
      <Badge
        tone={isTyping ? 'warning' : 'neutral'}
        icon={isTyping ? PencilLine : Eye}
        label={otherCount > 0 ? t('presence.withOthers', { text, total: otherCount }) : text}
        style={styles.badge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, alignItems: 'flex-end' },
  badge: { maxWidth: '100%', minHeight: 24 },
});
