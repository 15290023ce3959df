import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChannelIcon, ListRow, Sheet, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { MessageSample } from './MessageSample';
import { ReachCard } from './ReachCard';

/**
 * The confirmation of a campaign, which needs a current count of its recipients.
 *
 * @param {{channel: import('../../../api/schema').components['schemas']['Channel']}} props
 */
export function SendSheet({ visible, preview, channel, scheduledAt, onConfirm, onClose }) {
  const { t } = useTranslation('campaigns');
  const { formatDateTime } = useFormat();
  return (
    <Sheet
      visible={visible}
      title={scheduledAt ? t('confirm.scheduleTitle') : t('confirm.sendTitle')}
      onClose={onClose}
    >
      <View style={styles.summary}>
        <ListRow
          leading={<ChannelIcon type={channel.type} />}
          title={channel.label}
          subtitle={scheduledAt ? formatDateTime(scheduledAt) : t('schedule.now')}
        />
        {Boolean(preview.data?.sampleText) && <MessageSample text={preview.data.sampleText} />}
        <ReachCard preview={preview} channel={channel} />
        <Text variant="label" color="textMuted">
          {t('confirm.hint')}
        </Text>
      </View>
      <Button
        label={scheduledAt ? t('confirm.schedule') : t('confirm.send')}
        loading={preview.isUpdating}
        disabled={!preview.data?.reachableCount}
        onPress={onConfirm}
      />
      <Button label={t('common:discard.cancel')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.sm },
});
