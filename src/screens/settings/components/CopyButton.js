import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';

/** Copies `text`. `name` tells a screen reader what that is. */
export function CopyButton({ name, text }) {
  const { t } = useTranslation('channels');
  const { clipboard } = useServices();
  const { showToast } = useToast();

  async function copyText() {
    await clipboard.copyText(text);
    showToast(t('common:copied'));
  }

  return (
    <IconButton
      icon={Copy}
      size={18}
      variant="tonal"
      label={t('copy', { name })}
      onPress={copyText}
    />
  );
}
