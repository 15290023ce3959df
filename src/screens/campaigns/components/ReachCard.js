import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Card, Divider, FieldError, Icon, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { colors, radius, spacing } from '../../../theme';

const REASON_ICONS = {
  opted_out: BellOff,
  window_closed: ClockAlert,
  address_missing: UserX,
  duplicate: Copy,
};
const ADDRESS_KINDS = { whatsapp_cloud: 'phone', email: 'email' };

function ReasonRow({ code, count, channelType }) {
  const { t } = useTranslation('campaigns');
  const { formatNumber } = useFormat();
  const addressKind = ADDRESS_KINDS[channelType] ?? 'chat';
  const reason =
    code === 'address_missing' ? t(`reach.missing.${addressKind}`) : t(`reach.reasons.${code}`);
  return (
    <View accessible accessibilityLabel={`${reason}: ${formatNumber(count)}`} style={styles.row}>
      <Icon icon={REASON_ICONS[code]} size={16} color="textMuted" />
      <Text variant="label" color="textSecondary" style={styles.text}>
        {reason}
      </Text>
      <Text variant="label" weight="semibold">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

/**
 * How many contacts can and cannot be reached, from the result of useCampaignPreview.
 *
 * @param {{channel: import('../../../api/schema').components['schemas']['Channel']}} props
 */
export function ReachCard({ preview: { data, error, isUpdating, refetch }, channel }) {
  const { t } = useTranslation('campaigns');
  if (error) {
    return (
      <Card>
        <FieldError
          message={error.field === 'scheduledAt' ? t('schedule.invalid') : getErrorMessage(error)}
        />
        <Button
          label={t('common:actions.retry')}
          variant="secondary"
          compact
          loading={isUpdating}
          onPress={() => refetch()}
        />
      </Card>
    );
  }
  if (!data) {
    return <Skeleton height={56} borderRadius={radius.card} />;
  }
  const isEmpty = data.reachableCount === 0;
  const color = isEmpty ? 'warning' : 'accent';
  return (
    <Card style={isEmpty ? styles.empty : styles.reachable}>
      <View style={styles.row}>
        <Icon icon={Users} color={color} />
        <Text aria-live="polite" variant="heading" color={color} style={styles.text}>
          {isEmpty ? t('reach.nobody') : t('recipientCount', { count: data.reachableCount })}
        </Text>
        {isUpdating && <ActivityIndicator color={colors[color]} />}
      </View>
      {data.unreachable.length > 0 && (
        <>
          <Divider />
          <Text variant="caption" weight="semibold" color="textMuted">
            {t('reach.excluded')}
          </Text>
          {data.unreachable.map((group) => (
            <ReasonRow key={group.code} {...group} channelType={channel.type} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reachable: { borderColor: colors.accentBorder },
  empty: { borderColor: colors.warningBorder },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
