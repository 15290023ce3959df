import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  ChannelIcon,
  Icon,
  ListCard,
  SwitchRow,
  Text,
  Touchable,
} from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { useUpdateChannelMutation } from '../../../redux/endpoints/channels';
import { spacing } from '../../../theme';
import { useReconnect } from '../hooks/useReconnect';
import { ChannelMenu } from './ChannelMenu';

const STATUS_TONES = { connected: 'success', error: 'danger', disconnected: 'neutral' };

function AutoSendRow({ channel }) {
  const { t } = useTranslation('channels');
  const reportResult = useMutationFeedback();
  const [updateChannel, { isLoading, originalArgs }] = useUpdateChannelMutation();

  return (
    <SwitchRow
      title={t('autoSend')}
      value={isLoading ? originalArgs.autoSend : channel.autoSend}
      onValueChange={(autoSend) => reportResult(updateChannel({ channelId: channel.id, autoSend }))}
    />
  );
}

function ReconnectRow({ channel }) {
  const { t } = useTranslation('channels');
  const { startReconnect, isReconnecting } = useReconnect(channel);
  const hasError = channel.status === 'error';
  const wasNeverLinked = channel.accountName === '';
  const disconnectedText = wasNeverLinked ? t('notLinked') : t('historyKept');

  return (
    <View style={styles.row}>
      <Text variant="label" color={hasError ? 'danger' : 'textMuted'} style={styles.flexible}>
        {hasError ? getErrorMessage({ code: channel.lastError }) : disconnectedText}
      </Text>
      <Button
        compact
        variant={hasError ? 'primary' : 'secondary'}
        label={wasNeverLinked ? t('connect') : t('reconnect')}
        loading={isReconnecting}
        style={styles.reconnect}
        onPress={startReconnect}
      />
    </View>
  );
}

/** @param {{channel: import('../../../api/schema').components['schemas']['Channel']}} props */
export function ChannelCard({ channel }) {
  const { t } = useTranslation('channels');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const typeName = t(`common:channelTypes.${channel.type}`);
  const title = channel.label || typeName;
  const subtitle =
    channel.accountName && channel.accountName !== title ? channel.accountName : typeName;

  return (
    <>
      <ListCard>
        <Touchable
          accessibilityHint={t('common:actions.more')}
          style={styles.row}
          onPress={() => setIsMenuVisible(true)}
        >
          <ChannelIcon type={channel.type} size={40} />
          <View style={styles.flexible}>
            <Text weight="semibold" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="label" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          </View>
          <Badge tone={STATUS_TONES[channel.status]} label={t(`statuses.${channel.status}`)} />
          <Icon icon={EllipsisVertical} size={18} color="textMuted" />
        </Touchable>
        {channel.status === 'connected' ? (
          <AutoSendRow channel={channel} />
        ) : (
          <ReconnectRow channel={channel} />
        )}
      </ListCard>
      <ChannelMenu
        visible={isMenuVisible}
        title={title}
        channel={channel}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  flexible: { flex: 1 },
  reconnect: { maxWidth: '50%' },
});
