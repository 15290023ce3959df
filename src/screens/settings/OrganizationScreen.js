import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField, PendingScreen } from '../../components';
import { useCurrencies } from '../../hooks/useSharedData';
import {
  useListCountriesQuery,
  useUpdateOrganizationMutation,
} from '../../redux/endpoints/organization';
import { useGetOrganizationQuery } from '../../redux/endpoints/shared';
import { NameField } from './components/NameField';
import { SettingsForm } from './components/SettingsForm';

/** Every time zone, with those of `countryCode` first. */
function listTimeZoneOptions(countries, countryCode) {
  const isSelected = ({ code }) => code === countryCode;
  return [
    ...countries.filter(isSelected),
    ...countries.filter((country) => !isSelected(country)),
  ].flatMap(({ name, timeZones }) =>
    timeZones.map((value) => ({ value, label: value.replaceAll('_', ' '), subtitle: name })),
  );
}

function OrganizationForm({
  organization: { name, country, defaultCurrency, timeZone },
  countries,
}) {
  const { t } = useTranslation('settings');
  const currencies = useCurrencies();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useForm({ defaultValues: { name, country, defaultCurrency, timeZone } });
  const { control } = form;
  const selectedCountry = useWatch({ control, name: 'country' });

  function suggestTimeZone(countryCode) {
    const { timeZones } = countries.find(({ code }) => code === countryCode);
    if (!timeZones.includes(form.getValues('timeZone'))) {
      form.setValue('timeZone', timeZones[0], { shouldDirty: true });
    }
  }

  return (
    <SettingsForm
      title={t('organization.details')}
      form={form}
      onSubmit={(values) => updateOrganization(values).unwrap()}
    >
      <NameField control={control} name="name" label={t('organization.name')} />
      <FormSelectField
        control={control}
        name="country"
        label={t('organization.country')}
        hint={t('organization.countryHint')}
        options={countries.map((item) => ({ value: item.code, label: item.name }))}
        searchable
        onSelect={suggestTimeZone}
      />
      <FormSelectField
        control={control}
        name="defaultCurrency"
        label={t('organization.currency')}
        hint={t('organization.currencyHint')}
        options={currencies.map(({ code }) => ({ value: code, label: code }))}
        searchable
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t('organization.timeZone')}
        hint={t('organization.timeZoneHint')}
        options={listTimeZoneOptions(countries, selectedCountry)}
        searchable
      />
    </SettingsForm>
  );
}

export function OrganizationScreen() {
  const { t, i18n } = useTranslation('settings');
  const organizationQuery = useGetOrganizationQuery();
  const countriesQuery = useListCountriesQuery(i18n.language);
  const pendingQuery = [organizationQuery, countriesQuery].find((query) => !query.currentData);

  return pendingQuery ? (
    <PendingScreen title={t('organization.details')} query={pendingQuery} />
  ) : (
    <OrganizationForm
      organization={organizationQuery.currentData}
      countries={countriesQuery.currentData}
    />
  );
}
