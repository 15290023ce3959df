import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmSheet, Divider, Icon, ListRow, Sheet } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useResendInvitationMutation, useUpdateUserMutation } from '../../../redux/endpoints/users';
import { useRoleOptions } from '../hooks/useRoleOptions';

function RoleRows({ role, onSelect }) {
  return useRoleOptions().map(({ value, label, subtitle }) => (
    <ListRow
      key={value}
      role="radio"
      aria-checked={value === role}
      title={label}
      subtitle={subtitle}
      chevron={false}
      trailing={value === role && <Icon icon={Check} color="accent" />}
      onPress={() => value !== role && onSelect(value)}
    />
  ));
}

/**
 * Changes the role of `user`, resends their invitation, and deactivates or reactivates them.
 *
 * @param {{user: import('../../../api/schema').components['schemas']['User']}} props
 */
export function UserSheet({ user, onClose }) {
  const { t } = useTranslation('settings');
  const isSelf = useCurrentUser()?.id === user.id;
  const reportResult = useMutationFeedback();
  const [updateUser, { isLoading }] = useUpdateUserMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const [confirmation, setConfirmation] = useState(
    user.active ? null : { action: 'reactivate', patch: { active: true } },
  );

  async function closeOnSuccess(request, successMessage) {
    if (await reportResult(request, successMessage)) {
      onClose();
    }
  }

  const savePatch = (patch) =>
    closeOnSuccess(updateUser({ userId: user.id, ...patch }), t('common:saved'));
  const changeRole = (role) =>
    isSelf ? setConfirmation({ action: 'demoteSelf', patch: { role } }) : savePatch({ role });

  if (confirmation) {
    return (
      <ConfirmSheet
        visible
        title={user.displayName}
        message={t(`users.confirmations.${confirmation.action}`)}
        confirmLabel={t(`users.actions.${confirmation.action}`)}
        destructive={confirmation.action !== 'reactivate'}
        loading={isLoading}
        onConfirm={() => savePatch(confirmation.patch)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={user.displayName} contentStyle={styles.rows} onClose={onClose}>
      <RoleRows role={user.role} onSelect={changeRole} />
      <Divider />
      {user.invitationPending && (
        <ListRow
          icon={Mail}
          title={t('users.actions.resend')}
          chevron={false}
          onPress={() => closeOnSuccess(resendInvitation(user.id), t('users.invited'))}
        />
      )}
      <ListRow
        icon={UserRoundX}
        destructive
        title={t('users.actions.deactivate')}
        chevron={false}
        onPress={() => setConfirmation({ action: 'deactivate', patch: { active: false } })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0 } });
