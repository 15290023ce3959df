import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { isolateLeftToRight } from '../../../format';
import { useOrganization } from '../../../hooks/useSharedData';
import { listCurrencies } from '../aggregates';
import { AdsCard } from './cards/AdsCard';
import { AiRepliesCard } from './cards/AiRepliesCard';
import { CampaignsCard } from './cards/CampaignsCard';
import { MessagesCard, RevenueCard } from './cards/ChannelCards';
import { FunnelCard, StageMovementsCard } from './cards/PipelineCards';
import { FirstResponseCard, ReplyTimeCard } from './cards/ResponseCards';
import { TeammatesCard } from './cards/TeammatesCard';

/**
 * Every amount is in one currency: `preferredCurrency` when the report has revenue in it.
 *
 * @param {{report: import('../../../api/schema').components['schemas']['Report']}} props
 */
export const ReportCards = memo(function ReportCards({
  report,
  preferredCurrency,
  onSelectCurrency,
}) {
  const { t } = useTranslation('reports');
  const currencies = listCurrencies(report, useOrganization()?.defaultCurrency);
  const currency = currencies.includes(preferredCurrency) ? preferredCurrency : currencies[0];
  return (
    <>
      <FirstResponseCard report={report} />
      <RevenueCard
        report={report}
        currency={currency}
        currencies={currencies}
        onSelectCurrency={onSelectCurrency}
      />
      <AiRepliesCard report={report} />
      <MessagesCard report={report} />
      <ReplyTimeCard report={report} />
      <TeammatesCard report={report} currency={currency} />
      <FunnelCard report={report} />
      <StageMovementsCard report={report} />
      <AdsCard report={report} currency={currency} />
      <CampaignsCard report={report} currency={currency} />
      <Text variant="caption" color="textMuted" align="center">
        {t('footnote', { timeZone: isolateLeftToRight(report.timeZone) })}
      </Text>
    </>
  );
});
