import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Field, Screen, ScrollContent, StackHeader, Text } from '../../components';
import { useChannel } from '../../hooks/useSharedData';
import { spacing } from '../../theme';
import { WEBHOOK_FIELDS } from './channelCredentials';
import { CopyButton } from './components/CopyButton';
import { StepsCard } from './components/StepsCard';

function CopyField({ label, value }) {
  return (
    <Field label={label}>
      <Card style={styles.copyCard}>
        <Text selectable variant="label" direction="ltr" align="content" style={styles.value}>
          {value}
        </Text>
        <CopyButton name={label} text={value} />
      </Card>
    </Field>
  );
}

export function ChannelWebhookScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const channel = useChannel(route.params.channelId);

  return (
    <Screen header={<StackHeader title={t('webhook.title')} />}>
      {channel && (
        <ScrollContent>
          <Text color="textSecondary">{t('webhook.description')}</Text>
          <StepsCard steps={t('webhook.steps')} />
          <CopyField label={t('webhook.url')} value={channel.webhookUrl} />
          <CopyField label={t('webhook.verifyToken')} value={channel.verifyToken} />
          <CopyField label={t('webhook.fields')} value={WEBHOOK_FIELDS[channel.type].join(', ')} />
          <Button
            label={t('common:actions.done')}
            style={styles.done}
            onPress={() => navigation.goBack()}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  copyCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  value: { flex: 1, minWidth: 0 },
  done: { marginTop: 'auto' },
});
