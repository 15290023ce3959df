import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components';
import { useToast } from '../../../hooks/useToast';

/** A FormScreen that confirms a save with a toast and goes back. */
export function SettingsForm({ successMessage, ...formScreenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();

  function closeForm() {
    showToast(successMessage ?? t('saved'));
    navigation.goBack();
  }

  return <FormScreen onSuccess={closeForm} {...formScreenProps} />;
}
