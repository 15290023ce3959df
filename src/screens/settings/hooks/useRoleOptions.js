import { useTranslation } from 'react-i18next';

const ROLES = ['agent', 'manager', 'admin'];

/** The roles as options of an OptionSheet. */
export function useRoleOptions() {
  const { t } = useTranslation('settings');

  return ROLES.map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
    subtitle: t(`users.roleDescriptions.${role}`),
  }));
}
