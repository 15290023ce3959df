import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useUpdateDealMutation } from '../../../redux/endpoints/deals';

/** The changes to a deal that need no form. Each shows its result as a toast. */
export function useDealActions() {
  const { t } = useTranslation('pipeline');
  const reportResult = useMutationFeedback();
  const [updateDeal, { isLoading }] = useUpdateDealMutation();
  const actions = useMemo(() => {
    const patchDeal = (deal, patch, message) =>
      reportResult(updateDeal({ dealId: deal.id, ...patch }), message);
    return {
      moveDeal(deal, { stageId, name }) {
        if (stageId !== deal.stageId) {
          patchDeal(deal, { stageId }, t('history.moved', { stage: name }));
        }
      },
      markLost: (deal) => patchDeal(deal, { outcome: 'lost' }, t('history.lost')),
      reopenDeal: (deal) => patchDeal(deal, { outcome: 'open' }, t('history.reopened')),
      dismissSuggestion: (deal) => patchDeal(deal, { dismissSuggestion: true }),
    };
  }, [reportResult, t, updateDeal]);
  return { ...actions, isUpdating: isLoading };
}
