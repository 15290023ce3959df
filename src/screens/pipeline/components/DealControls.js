import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '../../../components';
import { colors, spacing } from '../../../theme';
import { useDealLabels } from '../../shared/hooks/useDealLabels';
import { useDealActions } from '../hooks/useDealActions';
import { CLOSED_OUTCOMES } from '../outcomes';
import { StageField } from './StagePicker';
import { WonSheet } from './WonSheet';

function StageSuggestion({ deal }) {
  const { t } = useTranslation('pipeline');
  const { moveDeal, dismissSuggestion, isUpdating } = useDealActions();
  const name = useDealLabels().getStageLabel(deal.suggestedStageId);
  const buttonProps = { compact: true, disabled: isUpdating, style: styles.flexible };
  return (
    <Card style={styles.suggestion}>
      <View style={styles.row}>
        <Icon icon={Sparkles} size={18} color="ai" />
        <Text style={styles.flexible}>{t('suggestion.message', { stage: name })}</Text>
      </View>
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label={t('suggestion.accept')}
          onPress={() => moveDeal(deal, { stageId: deal.suggestedStageId, name })}
        />
        <Button
          {...buttonProps}
          variant="plain"
          label={t('suggestion.dismiss')}
          onPress={() => dismissSuggestion(deal)}
        />
      </View>
    </Card>
  );
}

/**
 * Moves or closes an open deal, and reopens a closed one.
 *
 * @param {{deal: import('../../../api/schema').components['schemas']['Deal']}} props
 */
export function DealControls({ deal }) {
  const { t } = useTranslation('pipeline');
  const { moveDeal, markLost, reopenDeal, isUpdating } = useDealActions();
  const [isConfirmingWon, setIsConfirmingWon] = useState(false);
  const buttonProps = { disabled: isUpdating, style: styles.flexible };
  return (
    <>
      {deal.outcome === 'open' ? (
        <>
          {deal.suggestedStageId && <StageSuggestion deal={deal} />}
          <StageField
            label={t('fields.stage')}
            stageId={deal.stageId}
            onSelect={(stage) => moveDeal(deal, stage)}
          />
          <View style={styles.row}>
            <Button
              {...buttonProps}
              icon={CLOSED_OUTCOMES.won.icon}
              label={t('outcomes.won')}
              onPress={() => setIsConfirmingWon(true)}
            />
            <Button
              {...buttonProps}
              variant="dangerTonal"
              icon={CLOSED_OUTCOMES.lost.icon}
              label={t('outcomes.lost')}
              onPress={() => markLost(deal)}
            />
          </View>
        </>
      ) : (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('detail.reopen')}
          loading={isUpdating}
          onPress={() => reopenDeal(deal)}
        />
      )}
      {isConfirmingWon && <WonSheet deal={deal} onClose={() => setIsConfirmingWon(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  suggestion: { borderColor: colors.aiBorder, backgroundColor: colors.aiSurface },
});
