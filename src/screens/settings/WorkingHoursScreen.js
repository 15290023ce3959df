import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Field, FormTextField } from '../../components';
import { LANGUAGES } from '../../i18n/languages';
import { useUpdateOrganizationMutation } from '../../redux/endpoints/organization';
import { useGetOrganizationQuery } from '../../redux/endpoints/shared';
import { spacing } from '../../theme';
import { PendingScreen } from './components/PendingScreen';
import { SettingsForm } from './components/SettingsForm';
import { WorkingHoursField } from './components/WorkingHoursField';

const MAX_AWAY_MESSAGE_LENGTH = 4000;
const EMPTY_AWAY_MESSAGES = Object.fromEntries(LANGUAGES.map(({ locale }) => [locale, '']));

function AwayMessageFields({ control }) {
  const { t, i18n } = useTranslation('settings');
  const [editedLocale, setEditedLocale] = useState(i18n.language);
  const awayMessages = useWatch({ control, name: 'awayMessages' });

  return (
    <Field label={t('hours.awayMessage')}>
      <View style={styles.languages}>
        {LANGUAGES.map(({ locale, name }) => (
          <Chip
            key={locale}
            label={name}
            icon={awayMessages[locale].trim() ? Check : undefined}
            selected={locale === editedLocale}
            onPress={() => setEditedLocale(locale)}
          />
        ))}
      </View>
      <FormTextField
        key={editedLocale}
        control={control}
        name={`awayMessages.${editedLocale}`}
        accessibilityLabel={t('hours.awayMessage')}
        placeholder={t('hours.awayPlaceholder', { lng: editedLocale })}
        hint={t('hours.awayHint')}
        maxLength={MAX_AWAY_MESSAGE_LENGTH}
        multiline
      />
    </Field>
  );
}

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
      <AwayMessageFields control={form.control} />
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

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
