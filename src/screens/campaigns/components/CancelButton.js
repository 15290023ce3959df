import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useCancelCampaignMutation } from '../../../redux/endpoints/campaigns';

export function CancelButton({ campaignId }) {
  const { t } = useTranslation('campaigns');
  const reportResult = useMutationFeedback();
  const [cancelCampaign, { isLoading }] = useCancelCampaignMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmCancellation() {
    await reportResult(cancelCampaign(campaignId), t('cancel.done'));
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t('cancel.action')}
        variant="dangerTonal"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        destructive
        loading={isLoading}
        onConfirm={confirmCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
