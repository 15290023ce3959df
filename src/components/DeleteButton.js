import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

/** A header's delete button, which asks first. Other props go to its ConfirmSheet. */
export function DeleteButton({ label, ...sheetProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} color="danger" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...sheetProps}
        visible={isConfirming}
        confirmLabel={t('actions.delete')}
        destructive
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
