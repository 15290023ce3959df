import { useTranslation } from 'react-i18next';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\s*$/;

/** The react-hook-form rules that forms share. Spread several to combine them. */
export function useValidationRules() {
  const { t } = useTranslation();
  return {
    required: { validate: (value) => value.trim() !== '' || t('validation.required') },
    email: { pattern: { value: EMAIL_PATTERN, message: t('validation.email') } },
  };
}
