import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, ConfirmSheet, Text } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useStages } from '../../../hooks/useSharedData';
import { useUndoCrmChangeMutation } from '../../../redux/endpoints/contacts';
import { colors, radius, spacing } from '../../../theme';
import { DealValue } from '../../shared/components/DealValue';
import { FromChatBadge } from '../../shared/components/FromChatBadge';
import { useDealLabels } from '../../shared/hooks/useDealLabels';
import { CLOSED_OUTCOMES } from '../outcomes';

function StageProgress({ deal, tone }) {
  const stages = useStages();
  const reachedIndex =
    deal.outcome === 'won' ? stages.length : stages.findIndex(({ id }) => id === deal.stageId);
  return (
    <View aria-hidden style={styles.progress}>
      {stages.map(({ id }, index) => (
        <View
          key={id}
          style={[styles.segment, index <= reachedIndex && { backgroundColor: colors[tone] }]}
        />
      ))}
    </View>
  );
}

function FromChatRow({ changeId }) {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const reportResult = useMutationFeedback();
  const [undoCrmChange, { isLoading }] = useUndoCrmChangeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeDeal() {
    if (await reportResult(undoCrmChange(changeId), t('undo.done'))) {
      setIsConfirming(false);
      navigation.goBack();
    }
  }

  return (
    <View style={[styles.row, styles.fromChat]}>
      <FromChatBadge />
      <Button
        compact
        variant="link"
        label={t('common:actions.undo')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('undo.title')}
        message={t('undo.message')}
        confirmLabel={t('common:actions.remove')}
        loading={isLoading}
        onConfirm={removeDeal}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** @param {{deal: import('../../../api/schema').components['schemas']['Deal']}} props */
export function DealSummary({ deal }) {
  const { getStatusLabel, getAgeLabel } = useDealLabels();
  const { icon, tone = 'accent' } = CLOSED_OUTCOMES[deal.outcome] ?? {};
  return (
    <Card>
      <Text role="heading" variant="heading" selectable>
        {deal.title}
      </Text>
      <DealValue deal={deal} size={28} />
      <StageProgress deal={deal} tone={tone} />
      <View style={styles.row}>
        <Badge tone={tone} icon={icon} label={getStatusLabel(deal)} style={styles.status} />
        <Text variant="caption" color="textMuted">
          {getAgeLabel(deal)}
        </Text>
      </View>
      {deal.fromChatChangeId && <FromChatRow changeId={deal.fromChatChangeId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  status: { flexShrink: 1 },
  fromChat: { marginEnd: -spacing.md, marginVertical: -spacing.sm },
  progress: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.control },
});
