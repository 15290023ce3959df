import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { CONTACT_FIELDS, hasIdentifyingField } from '../contactFields';

const INPUT_PROPS = {
  name: { icon: UserRound, maxLength: 200, autoCapitalize: 'words' },
  company: { icon: Building, maxLength: 200, autoCapitalize: 'words' },
  title: { icon: BriefcaseBusiness, maxLength: 200 },
  phone: { icon: Phone, maxLength: 60, inputMode: 'tel' },
  email: { icon: Mail, maxLength: 320, inputMode: 'email', autoCapitalize: 'none' },
};

export function ContactInputs({ form }) {
  const { t } = useTranslation('contacts');
  const rules = {
    name: { validate: (_name, values) => hasIdentifyingField(values) || t('form.empty') },
    email: useValidationRules().email,
  };
  return CONTACT_FIELDS.map((field, index) => {
    const nextField = CONTACT_FIELDS[index + 1];
    return (
      <FormTextField
        key={field}
        control={form.control}
        name={field}
        rules={rules[field]}
        label={t(`fields.${field}`)}
        // Autofill would offer the user's own details, not the customer's.
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextField && form.setFocus(nextField)}
        {...INPUT_PROPS[field]}
      />
    );
  });
}
