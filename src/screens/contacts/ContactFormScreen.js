import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components';
import { useToast } from '../../hooks/useToast';
import { useCreateContactMutation, useUpdateContactMutation } from '../../redux/endpoints/contacts';
import { CardText, ScanNotice } from './components/CardScanResult';
import { ContactInputs } from './components/ContactInputs';
import { CONTACT_FIELDS, pickContactFields } from './contactFields';

const ERROR_FIELDS = { invalid_phone: 'phone', invalid_email: 'email' };

const trimFields = (values, fields) =>
  Object.fromEntries(fields.map((field) => [field, values[field].trim()]));

/**
 * Edits `params.contact`, or creates a contact from the optional `params.initialValues`.
 * `params.scan` is `{rawText, errorCode}` after a card scan.
 */
export function ContactFormScreen({ navigation, route }) {
  const { t } = useTranslation('contacts');
  const { contact, initialValues, scan } = route.params ?? {};
  const { showToast } = useToast();
  const [createContact] = useCreateContactMutation();
  const [updateContact] = useUpdateContactMutation();
  const form = useForm({ defaultValues: pickContactFields(contact ?? initialValues) });

  function saveContact(values) {
    if (!contact) {
      const source = scan ? 'card' : 'manual';
      return createContact({ ...trimFields(values, CONTACT_FIELDS), source }).unwrap();
    }
    // A field in the request counts as edited by a person, and the AI would never fill it again.
    const changedFields = CONTACT_FIELDS.filter((field) => values[field] !== contact[field]);
    return updateContact({ contactId: contact.id, ...trimFields(values, changedFields) }).unwrap();
  }

  function closeForm({ id }) {
    showToast(t('form.saved'));
    if (contact) {
      navigation.goBack();
    } else {
      navigation.replace('ContactDetail', { contactId: id });
    }
  }

  return (
    <FormScreen
      title={contact ? t('form.editTitle') : t('form.newTitle')}
      form={form}
      errorFields={ERROR_FIELDS}
      onSubmit={saveContact}
      onSuccess={closeForm}
    >
      {scan && (
        <ScanNotice
          hasFields={Boolean(initialValues)}
          errorCode={scan.errorCode}
          onRescan={() => navigation.replace('ScanCard')}
        />
      )}
      <ContactInputs form={form} />
      {Boolean(scan?.rawText) && (
        <CardText
          text={scan.rawText}
          onAssign={(field, line) =>
            form.setValue(field, line, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormScreen>
  );
}
