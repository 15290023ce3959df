import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { colors, radius, spacing } from '../../../../theme';
import { ChangeBadge } from '../ChangeBadge';
import { TrendChart } from '../charts/TrendChart';
import { EmptyChart, ReportCard } from '../ReportCard';

function getDurationChange({ medianSeconds, previousMedianSeconds }) {
  return { kind: 'duration', current: medianSeconds, previous: previousMedianSeconds };
}

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function FirstResponseCard({ report: { firstResponse, firstResponseTrend } }) {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormat();
  const hasSamples = firstResponse.medianSeconds !== null;
  const days = firstResponseTrend.map(({ date, medianSeconds }) => ({
    date,
    value: medianSeconds,
  }));
  return (
    <ReportCard
      title={t('firstResponse.title')}
      headline={hasSamples && formatDuration(firstResponse.medianSeconds)}
      change={getDurationChange(firstResponse)}
    >
      {!hasSamples && <EmptyChart message={t('firstResponse.empty')} />}
      {hasSamples && days.length > 1 && <TrendChart days={days} formatValue={formatDuration} />}
    </ReportCard>
  );
}

function ReplyTimeTile({ icon, color, label, statistic }) {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormat();
  return (
    <View accessible style={styles.tile}>
      <View style={styles.tileTitle}>
        <Icon icon={icon} size={15} color={color} />
        <Text variant="label" weight="semibold" color={color} style={styles.tileLabel}>
          {label}
        </Text>
      </View>
      <Text variant="heading" size={19}>
        {statistic.medianSeconds === null ? '–' : formatDuration(statistic.medianSeconds)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('replyCount', { total: statistic.sampleCount })}
      </Text>
      <ChangeBadge {...getDurationChange(statistic)} />
    </View>
  );
}

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function ReplyTimeCard({ report: { aiReplyTime, humanReplyTime } }) {
  const { t } = useTranslation('reports');
  return (
    <ReportCard title={t('replyTime.title')}>
      <View style={styles.tiles}>
        <ReplyTimeTile icon={Sparkles} color="ai" label={t('common:ai')} statistic={aiReplyTime} />
        <ReplyTimeTile
          icon={UsersRound}
          color="accent"
          label={t('replyTime.people')}
          statistic={humanReplyTime}
        />
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.input,
  },
  tileTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tileLabel: { flexShrink: 1 },
});
