import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField, PendingScreen } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useUpdateOrganizationMutation } from '../../redux/endpoints/organization';
import { useGetOrganizationQuery } from '../../redux/endpoints/shared';
import { SettingsForm } from './components/SettingsForm';

const ESCALATION_MINUTES = [5, 10, 15, 30, 60, 120, 240];
const RETURN_TO_AI_HOURS = [1, 4, 8, 12, 24, 48, 168];

function FollowUpsForm({ organization: { escalationMinutes, returnToAiHours } }) {
  const { t } = useTranslation('settings');
  const { formatDuration } = useFormat();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useForm({ defaultValues: { escalationMinutes, returnToAiHours } });

  // The API accepts other values than the presets, so the saved one is listed too.
  function listOptions(presets, savedValue, unitSeconds) {
    const values = [...new Set([...presets, savedValue ?? presets[0]])].sort(
      (first, second) => first - second,
    );
    return [
      { value: null, label: t('followUps.never') },
      ...values.map((value) => ({ value, label: formatDuration(value * unitSeconds) })),
    ];
  }

  return (
    <SettingsForm
      title={t('followUps.title')}
      form={form}
      onSubmit={(values) => updateOrganization(values).unwrap()}
    >
      <FormSelectField
        control={form.control}
        name="escalationMinutes"
        label={t('followUps.escalation')}
        hint={t('followUps.escalationHint')}
        options={listOptions(ESCALATION_MINUTES, escalationMinutes, secondsInMinute)}
      />
      <FormSelectField
        control={form.control}
        name="returnToAiHours"
        label={t('followUps.returnToAi')}
        hint={t('followUps.returnToAiHint')}
        options={listOptions(RETURN_TO_AI_HOURS, returnToAiHours, secondsInHour)}
      />
    </SettingsForm>
  );
}

export function FollowUpsScreen() {
  const { t } = useTranslation('settings');
  const query = useGetOrganizationQuery();

  return query.currentData ? (
    <FollowUpsForm organization={query.currentData} />
  ) : (
    <PendingScreen title={t('followUps.title')} query={query} />
  );
}
