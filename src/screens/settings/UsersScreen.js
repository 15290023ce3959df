import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddHeader,
  Avatar,
  Badge,
  EmptyState,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScrollContent,
  SectionTitle,
  SkeletonRows,
} from '../../components';
import { useUser } from '../../hooks/useSharedData';
import { useListUsersQuery } from '../../redux/endpoints/shared';
import { UserSheet } from './components/UserSheet';

function UserList({ title, users, onSelect }) {
  const { t } = useTranslation();
  if (users.length === 0) {
    return null;
  }

  const renderUser = ({ id, displayName, email, role, active }) => (
    <ListRow
      key={id}
      title={displayName}
      subtitle={email}
      leading={<Avatar name={displayName} size={40} />}
      trailing={
        <Badge
          label={t(`roles.${role}`)}
          tone={active && role !== 'agent' ? 'accent' : 'neutral'}
        />
      }
      chevron={false}
      onPress={() => onSelect(id)}
    />
  );

  return (
    <>
      <SectionTitle title={title} />
      <ListCard>{users.map(renderUser)}</ListCard>
    </>
  );
}

const USER_GROUPS = {
  active: ({ active, invitationPending }) => active && !invitationPending,
  invited: ({ active, invitationPending }) => active && invitationPending,
  deactivated: ({ active }) => !active,
};

export function UsersScreen({ navigation }) {
  const { t } = useTranslation('settings');
  // No event announces an invitee's first sign-in.
  const query = useListUsersQuery(undefined, { refetchOnMountOrArgChange: true });
  const [selectedUserId, setSelectedUserId] = useState(null);
  const selectedUser = useUser(selectedUserId);
  const openInvitation = () => navigation.navigate('InviteUser');

  return (
    <Screen
      header={
        <AddHeader title={t('users.title')} addLabel={t('users.invite')} onAdd={openInvitation} />
      }
    >
      <QueryContent query={query} skeleton={<SkeletonRows />}>
        {(users) => (
          <ScrollContent onRefresh={query.refetch}>
            {Object.entries(USER_GROUPS).map(([group, isInGroup]) => (
              <UserList
                key={group}
                title={t(`users.groups.${group}`)}
                users={users.filter(isInGroup)}
                onSelect={setSelectedUserId}
              />
            ))}
            {users.length === 1 && (
              <EmptyState
                icon={UsersRound}
                title={t('users.emptyTitle')}
                message={t('users.emailHint')}
                actionLabel={t('users.invite')}
                onAction={openInvitation}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
      {selectedUser && <UserSheet user={selectedUser} onClose={() => setSelectedUserId(null)} />}
    </Screen>
  );
}
