import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelIcon, Chip, Icon, OptionSheet } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useMoney } from '../../../../hooks/useMoney';
import { channelColors, colors } from '../../../../theme';
import { filterByCurrency, getRatio, groupByPlatform, sumField, sumMoney } from '../../aggregates';
import { BarChart } from '../charts/BarChart';
import { ReportCard } from '../ReportCard';

const ICON_SIZE = 20;

/** The fields of a BarChartRow that identify a platform. `channelType` is null for "No channel". */
function describePlatform({ channelType, total }, t) {
  return {
    id: String(channelType),
    label: channelType ? t(`common:channelTypes.${channelType}`) : t('revenue.noChannel'),
    leading: channelType ? (
      <ChannelIcon type={channelType} size={ICON_SIZE} />
    ) : (
      <Icon icon={CircleDashed} size={ICON_SIZE} color="textMuted" />
    ),
    segments: [{ value: total, color: channelColors[channelType] ?? colors.textMuted }],
  };
}

function CurrencyPicker({ currency, currencies, onSelect }) {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={currency}
        trailingIcon={ChevronDown}
        accessibilityHint={t('revenue.currency')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('revenue.currency')}
        options={currencies.map((code) => ({ value: code, label: code }))}
        value={currency}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function RevenueCard({
  report: { revenueByChannel, previousRevenue },
  currency,
  currencies,
  onSelectCurrency,
}) {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormat();
  const { formatAmount, formatMoney } = useMoney();
  const revenue = sumMoney(revenueByChannel, currency);
  const platforms = groupByPlatform(filterByCurrency(revenueByChannel, currency), ['valueMinor']);
  const rows = platforms.map((platform) => ({
    ...describePlatform(platform, t),
    valueText: formatAmount({ currency, valueMinor: platform.total }),
    detail: t('revenue.share', {
      percent: formatPercent(getRatio(platform.total, revenue.valueMinor)),
    }),
  }));
  return (
    <ReportCard
      title={t('revenue.title')}
      headline={formatMoney(revenue)}
      change={{
        current: revenue.valueMinor,
        previous: sumMoney(previousRevenue, currency).valueMinor,
      }}
      action={
        currencies.length > 1 && (
          <CurrencyPicker currency={currency} currencies={currencies} onSelect={onSelectCurrency} />
        )
      }
    >
      <BarChart rows={rows} emptyMessage={t('revenue.empty')} />
    </ReportCard>
  );
}

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function MessagesCard({ report: { messagesByChannel, previousMessageCount } }) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormat();
  const platforms = groupByPlatform(messagesByChannel, ['inboundCount', 'outboundCount']);
  const messageCount = sumField(platforms, 'total');
  const rows = platforms.map((platform) => ({
    ...describePlatform(platform, t),
    valueText: formatNumber(platform.total),
    detail: t('messages.detail', { received: platform.inboundCount, sent: platform.outboundCount }),
  }));
  return (
    <ReportCard
      title={t('messages.title')}
      headline={messageCount + previousMessageCount > 0 && formatNumber(messageCount)}
      change={{ current: messageCount, previous: previousMessageCount }}
    >
      <BarChart rows={rows} emptyMessage={t('messages.empty')} />
    </ReportCard>
  );
}
