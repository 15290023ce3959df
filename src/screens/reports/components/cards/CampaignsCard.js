import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, Text } from '../../../../components';
import { useMoney } from '../../../../hooks/useMoney';
import { colors } from '../../../../theme';
import { sumMoney } from '../../aggregates';
import { Bar } from '../charts/Bar';
import { EmptyChart, ReportCard } from '../ReportCard';

function CampaignResult({ campaign: { id, name, sentCount, replyCount, revenue }, currency }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  return (
    <View>
      <ListRow
        title={name}
        subtitle={t('campaigns.detail', { sent: sentCount, replied: replyCount })}
        trailing={
          <Text size={14} weight="bold">
            {formatMoney(sumMoney(revenue, currency))}
          </Text>
        }
        onPress={() => navigation.navigate('CampaignDetail', { campaignId: id })}
      />
      <Bar segments={[{ value: replyCount, color: colors.accent }]} maxValue={sentCount} />
    </View>
  );
}

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function CampaignsCard({ report: { campaigns }, currency }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <>
      <ReportCard title={t('campaigns.title')}>
        {campaigns.length === 0 && <EmptyChart message={t('campaigns.empty')} />}
        {campaigns.map((campaign) => (
          <CampaignResult key={campaign.id} campaign={campaign} currency={currency} />
        ))}
      </ReportCard>
      <Button
        variant="tonal"
        icon={Megaphone}
        mirrored
        label={t('campaigns.open')}
        onPress={() => navigation.navigate('Campaigns')}
      />
    </>
  );
}
