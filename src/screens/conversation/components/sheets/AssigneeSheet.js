import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import { Avatar, Icon, OptionSheet } from '../../../../components';
import { hasRole, useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useMutationFeedback } from '../../../../hooks/useMutationFeedback';
import { useUsers } from '../../../../hooks/useSharedData';
import { useAssignConversationMutation } from '../../../../redux/endpoints/conversations';

const AVATAR_SIZE = 32;
const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/**
 * A manager chooses anyone. An agent takes the conversation, or gives up their own.
 *
 * @param {{conversation: import('../../../../api/schema').components['schemas']['Conversation']}} props
 */
export function AssigneeSheet({ conversation, onClose }) {
  const { t } = useTranslation('conversation');
  const currentUser = useCurrentUser();
  const users = useUsers();
  const reportResult = useMutationFeedback();
  const [assignConversation] = useAssignConversationMutation();
  const isManager = hasRole(currentUser, 'manager');
  const teammates = isManager
    ? users.filter(({ active, id }) => active && id !== currentUser.id)
    : [];

  function getConfirmation(assigneeId) {
    if (assigneeId === currentUser.id) {
      return t('common:assignedToYou');
    }
    const teammate = teammates.find(({ id }) => id === assigneeId);
    return teammate
      ? t('assignee.assigned', { name: teammate.displayName })
      : t('common:unassigned');
  }

  const assignTo = (assigneeId) =>
    reportResult(
      assignConversation({ conversationId: conversation.id, assigneeId }),
      getConfirmation(assigneeId),
    );

  const options = [currentUser, ...teammates].map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    subtitle: id === currentUser.id ? t('common:you') : t(`common:roles.${role}`),
    leading: <Avatar name={displayName} size={AVATAR_SIZE} />,
  }));
  if (isManager || conversation.assigneeId === currentUser.id) {
    const leading = (
      <Icon icon={CircleDashed} size={AVATAR_SIZE} strokeWidth={1.25} color="textMuted" />
    );
    options.push({ value: null, label: t('common:unassigned'), leading });
  }

  return (
    <OptionSheet
      visible
      title={t('assignee.title')}
      options={options}
      value={conversation.assigneeId}
      searchable={options.length > MAX_OPTIONS_WITHOUT_SEARCH}
      onSelect={assignTo}
      onClose={onClose}
    />
  );
}
