import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '../../../components';
import { useCrmChangeText } from '../../../hooks/useCrmChangeText';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../hooks/useSharedData';
import { colors, radius, spacing } from '../../../theme';

const MARKER_SIZE = 32;

const APPEARANCES = {
  auto_sent: { icon: Sparkles, color: 'ai', backgroundColor: colors.aiSurface },
  drafted: { icon: Clock, color: 'warning', backgroundColor: colors.warningSurface },
  approved: { icon: Check, color: 'accent', backgroundColor: colors.accentSurface },
  discarded: { icon: X, color: 'textMuted', backgroundColor: colors.control },
  crm_update: { icon: UserRoundPen, color: 'ai', backgroundColor: colors.aiSurface },
};

/** @param {{event: import('../../../api/schema').components['schemas']['AiEvent']}} props */
export function AiEventRow({ event: { kind, confidence, text, userId, crmChange, at } }) {
  const { t } = useTranslation('reports');
  const { formatDateTime, formatPercent, joinParts } = useFormat();
  const describeCrmChange = useCrmChangeText();
  const user = useUser(userId);
  const { icon, color, backgroundColor } = APPEARANCES[kind];

  return (
    <View accessible style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon icon={icon} size={16} color={color} />
        </View>
        <View style={styles.connector} />
      </View>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text weight="semibold">
            {crmChange ? describeCrmChange(crmChange) : t(`activity.kinds.${kind}`)}
          </Text>
          {confidence !== null && (
            <Badge
              tone="ai"
              label={t('conversation:draft.confidence', { percent: formatPercent(confidence) })}
            />
          )}
          {crmChange?.undone && <Badge label={t('activity.undone')} />}
        </View>
        <Text variant="caption" color="textMuted">
          {joinParts([formatDateTime(at), user?.displayName])}
        </Text>
        {Boolean(text) && (
          <Card style={styles.reply}>
            <Text size={14} color="textSecondary" align="content">
              {text}
            </Text>
          </Card>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.gutter },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  content: { flex: 1, paddingBottom: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  reply: { marginTop: spacing.sm, padding: spacing.md, borderRadius: radius.button },
});
