import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, FieldError, useFormSubmit } from '../../../components';
import { useToast } from '../../../hooks/useToast';
import { useUpdateDealMutation } from '../../../redux/endpoints/deals';
import { useDealAmount } from '../hooks/useDealAmount';
import { MoneyFields } from './MoneyFields';

/**
 * Marks `deal` as won once its value and currency are confirmed, since reports sum them.
 *
 * @param {{deal: import('../../../api/schema').components['schemas']['Deal']}} props
 */
export function WonSheet({ deal, onClose }) {
  const { t } = useTranslation('pipeline');
  const { showToast } = useToast();
  const { toAmountText, toValueMinor } = useDealAmount();
  const [updateDeal] = useUpdateDealMutation();
  const form = useForm({ defaultValues: { amount: toAmountText(deal), currency: deal.currency } });

  async function markWon(values) {
    const money = { valueMinor: toValueMinor(values), currency: values.currency };
    await updateDeal({ dealId: deal.id, outcome: 'won', ...money }).unwrap();
    showToast(t('history.won'));
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit({
    form,
    onSubmit: markWon,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      visible
      title={t('won.title')}
      message={t('won.message')}
      confirmLabel={t('won.confirm')}
      loading={isSubmitting}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <MoneyFields control={form.control} isRequired />
      <FieldError message={errorMessage} />
    </ConfirmSheet>
  );
}
