import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmSheet, ListCard, ListRow } from '../../../components';
import { signOut } from '../../../redux/endpoints/auth';
import { selectUnsentCount } from '../../../redux/outbox';
import { WarningNotice } from './WarningNotice';

export function SignOutCard() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon={LogOut}
          mirrored
          destructive
          title={t('signOut.action')}
          chevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        destructive
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && <WarningNotice message={t('signOut.unsent', { count: unsentCount })} />}
      </ConfirmSheet>
    </>
  );
}
