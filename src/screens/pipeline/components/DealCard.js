import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, ChannelIcon, Icon, Text } from '../../../components';
import { colors, spacing } from '../../../theme';
import { DealValue } from '../../shared/components/DealValue';
import { FromChatBadge } from '../../shared/components/FromChatBadge';
import { useDealLabels } from '../../shared/hooks/useDealLabels';

/** @param {{deal: import('../../../api/schema').components['schemas']['Deal']}} props */
export const DealCard = memo(function DealCard({ deal, style }) {
  const { t } = useTranslation('pipeline');
  const { getAgeLabel, getStageLabel } = useDealLabels();
  return (
    <Card style={[styles.card, style]}>
      <Text weight="semibold" numberOfLines={2}>
        {deal.title}
      </Text>
      <View style={styles.contact}>
        {deal.sourceChannelType ? (
          <ChannelIcon type={deal.sourceChannelType} size={18} />
        ) : (
          <Icon icon={UserRound} size={16} color="textMuted" />
        )}
        <Text variant="label" color="textMuted" numberOfLines={1} style={styles.contactName}>
          {deal.contactName}
        </Text>
      </View>
      <View style={styles.footer}>
        <DealValue deal={deal} size={17} />
        {deal.fromChatChangeId ? (
          <FromChatBadge />
        ) : (
          <Text variant="caption" color="textMuted">
            {getAgeLabel(deal)}
          </Text>
        )}
      </View>
      {deal.outcome === 'open' && deal.suggestedStageId && (
        <Badge
          tone="ai"
          icon={Sparkles}
          label={t('suggestion.badge', { stage: getStageLabel(deal.suggestedStageId) })}
          style={styles.suggestion}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, backgroundColor: colors.input },
  contact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  contactName: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  suggestion: { maxWidth: '100%', alignSelf: 'flex-start' },
});
