import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PendingScreen, TranslationsField } from '../../components';
import { LANGUAGES } from '../../i18n/languages';
import { useUpdateOrganizationMutation } from '../../redux/endpoints/organization';
import { useGetOrganizationQuery } from '../../redux/endpoints/shared';
import { SettingsForm } from './components/SettingsForm';
import { WorkingHoursField } from './components/WorkingHoursField';

const EMPTY_AWAY_MESSAGES = Object.fromEntries(LANGUAGES.map(({ locale }) => [locale, '']));

function WorkingHoursForm({ organization: { workingHours, awayMessages, timeZone } }) {
  const { t } = useTranslation('settings');
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useForm({
    defaultValues: { workingHours, awayMessages: { ...EMPTY_AWAY_MESSAGES, ...awayMessages } },
  });

  return (
    <SettingsForm
      title={t('hours.title')}
      form={form}
      onSubmit={(values) => updateOrganization(values).unwrap()}
    >
      <WorkingHoursField control={form.control} timeZone={timeZone} />
      <TranslationsField
        control={form.control}
        name="awayMessages"
        label={t('hours.awayMessage')}
        hint={t('hours.awayHint')}
        getPlaceholder={(locale) => t('hours.awayPlaceholder', { lng: locale })}
      />
    </SettingsForm>
  );
}

export function WorkingHoursScreen() {
  const { t } = useTranslation('settings');
  const query = useGetOrganizationQuery();

  return query.currentData ? (
    <WorkingHoursForm organization={query.currentData} />
  ) : (
    <PendingScreen title={t('hours.title')} query={query} />
  );
}
