import { useTranslation } from 'react-i18next';

import {
  Button,
  PagedCard,
  QueryContent,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
} from '../../components';
import { useGetDealQuery, useListDealHistoryInfiniteQuery } from '../../redux/endpoints/deals';
import { DealControls } from './components/DealControls';
import { DealLinks } from './components/DealLinks';
import { DealSummary } from './components/DealSummary';
import { HistoryRow } from './components/HistoryRow';

export function DealDetailScreen({ navigation, route }) {
  const { t } = useTranslation('pipeline');
  const dealQuery = useGetDealQuery(route.params.dealId);
  const historyQuery = useListDealHistoryInfiniteQuery(route.params.dealId);
  const editButton = dealQuery.currentData && dealQuery.error?.status !== 404 && (
    <Button
      compact
      variant="link"
      label={t('common:actions.edit')}
      onPress={() => navigation.navigate('DealForm', { deal: dealQuery.currentData })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('detail.title')} actions={editButton} />}>
      <QueryContent query={dealQuery}>
        {(deal) => (
          <ScrollContent
            onRefresh={() => Promise.all([dealQuery.refetch(), historyQuery.refetch()])}
          >
            <DealSummary deal={deal} />
            <DealControls deal={deal} />
            <DealLinks deal={deal} />
            <SectionTitle title={t('detail.history')} />
            <PagedCard
              query={historyQuery}
              emptyText={t('detail.noHistory')}
              renderItem={(event) => <HistoryRow key={event.id} event={event} />}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
