import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListCard, ListRow, ProgressBar, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radius, spacing } from '../../../theme';
import { buildInitialValues } from '../../shared/entryValues';

function Verdict({ confidence, holdReason }) {
  const { t } = useTranslation('knowledge');
  const { formatPercent } = useFormat();
  const color = holdReason ? 'warning' : 'success';
  const confidenceLabel = t('conversation:draft.confidence', {
    percent: formatPercent(confidence),
  });
  return (
    <Card role="status" aria-live="polite">
      <View style={styles.verdict}>
        <Icon icon={holdReason ? Clock : Zap} size={18} color={color} />
        <Text weight="semibold" style={styles.verdictText}>
          {holdReason ? t('try.held') : t('try.sent')}
        </Text>
      </View>
      <ProgressBar value={confidence} color={colors[color]} label={confidenceLabel} />
      <Text variant="label" weight="semibold" color={color}>
        {confidenceLabel}
      </Text>
      <Text variant="label" color="textMuted">
        {holdReason ? t(`conversation:holdReasons.${holdReason}`) : t('try.sentHint')}
      </Text>
    </Card>
  );
}

/** @param {{match: import('../../../api/schema').components['schemas']['KnowledgeMatch']}} props */
export function MatchResult({
  question,
  match: { text, confidence, holdReason, entryId, entryTitle },
}) {
  const { t } = useTranslation('knowledge');
  const navigation = useNavigation();
  const openEntry = (params) => navigation.navigate('KnowledgeEntry', params);
  return (
    <>
      <View style={[styles.bubble, styles.question]}>
        <Text align="content">{question}</Text>
      </View>
      <View style={[styles.bubble, styles.reply]}>
        <Text align="content">{text}</Text>
      </View>
      <Verdict confidence={confidence} holdReason={holdReason} />
      <ListCard>
        {entryId && (
          <ListRow
            icon={BookOpen}
            title={t('conversation:draft.entry', { title: entryTitle })}
            onPress={() => openEntry({ entryId })}
          />
        )}
        <ListRow
          icon={Plus}
          title={t('try.writeNew')}
          onPress={() => openEntry({ initialValues: buildInitialValues([question]) })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.bubble,
  },
  question: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.inboundBubble,
  },
  reply: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.aiBorder,
    backgroundColor: colors.aiSurface,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  verdictText: { flex: 1 },
});
