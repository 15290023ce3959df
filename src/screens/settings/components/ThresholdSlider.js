import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useUpdateOrganizationMutation } from '../../../redux/endpoints/organization';
import { useServices } from '../../../services/ServicesContext';
import { colors, spacing, TOUCH_TARGET } from '../../../theme';

const MIN_THRESHOLD = 50;
const MAX_THRESHOLD = 99;

/**
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['KnowledgeSummary']} [props.summary]
 */
export function ThresholdSlider({ savedThreshold, summary }) {
  const { t } = useTranslation('settings');
  const { formatPercent } = useFormat();
  const { layoutDirection } = useServices();
  const reportResult = useMutationFeedback();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const [draggedThreshold, setDraggedThreshold] = useState(null);
  const threshold = draggedThreshold ?? savedThreshold;
  const sentCount = summary?.thresholds.find((item) => item.threshold === threshold)?.sentCount;

  async function saveThreshold(aiThreshold) {
    if (aiThreshold !== savedThreshold) {
      await reportResult(updateOrganization({ aiThreshold }), t('common:saved'));
    }
    setDraggedThreshold(null);
  }

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Text style={styles.label}>{t('ai.threshold')}</Text>
        <Text variant="heading" color="accent">
          {formatPercent(threshold / 100)}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('ai.threshold')}
        value={threshold}
        minimumValue={MIN_THRESHOLD}
        maximumValue={MAX_THRESHOLD}
        step={1}
        inverted={layoutDirection.isSliderInverted()}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inboundBubble}
        thumbTintColor={colors.white}
        style={styles.slider}
        onValueChange={setDraggedThreshold}
        onSlidingComplete={saveThreshold}
      />
      <Text variant="label" color="textMuted">
        {summary?.recentReplyCount > 0
          ? t('ai.thresholdEffect', { sent: sentCount, total: summary.recentReplyCount })
          : t('ai.thresholdHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  slider: { height: TOUCH_TARGET },
});
