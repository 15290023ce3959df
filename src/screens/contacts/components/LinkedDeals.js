import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { DealValue } from '../../shared/components/DealValue';
import { useDealLabels } from '../../shared/hooks/useDealLabels';
import { LinkedSection } from './LinkedSection';

export function LinkedDeals({ contactId, query }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { joinParts } = useFormat();
  const { getStatusLabel, getAgeLabel } = useDealLabels();
  return (
    <LinkedSection
      title={t('detail.deals')}
      addLabel={t('pipeline:newDeal')}
      query={query}
      emptyText={t('detail.noDeals')}
      renderItem={(deal) => (
        <ListRow
          key={deal.id}
          title={deal.title}
          subtitle={joinParts([getStatusLabel(deal), getAgeLabel(deal)])}
          trailing={<DealValue deal={deal} size={15} />}
          chevron={false}
          onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
        />
      )}
      onAdd={() => navigation.navigate('DealForm', { contactId })}
    />
  );
}
