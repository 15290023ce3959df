import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, EmptyState, SelectField, Sheet } from '../../../components';
import { useGetContactQuery } from '../../../redux/endpoints/contacts';
import { ContactList } from '../../shared/components/ContactList';

/** The form field `contactId`, chosen from a searchable sheet. */
export function ContactField({ control, disabled }) {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'contactId',
    rules: { required: t('common:validation.required') },
  });
  const { currentData: contact } = useGetContactQuery(value ?? skipToken);

  function selectContact({ id }) {
    setIsOpen(false);
    onChange(id);
  }

  function addContact() {
    setIsOpen(false);
    navigation.navigate('ContactForm');
  }

  return (
    <>
      <SelectField
        label={t('contacts:detail.title')}
        placeholder={t('form.chooseContact')}
        value={contact?.displayName}
        leading={contact && <Avatar name={contact.displayName} size={28} />}
        error={error?.message}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('form.chooseContact')}
        scrollable={false}
        contentStyle={styles.sheet}
        onClose={() => setIsOpen(false)}
      >
        <ContactList
          empty={
            <EmptyState
              icon={UsersRound}
              title={t('contacts:empty.title')}
              actionLabel={t('contacts:add')}
              onAction={addContact}
            />
          }
          onSelect={selectContact}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { height: 520, paddingHorizontal: 0, paddingBottom: 0 },
});
