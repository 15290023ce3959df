import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOrganization, useUser } from '../../../hooks/useSharedData';
import { useThread } from '../ThreadContext';

/**
 * The `authorName` and `text` by which a QuotedMessage is shown.
 *
 * @param {import('../../../api/schema').components['schemas']['QuotedMessage']} quote
 */
export function useQuoteSummary({ author, userId, text, contentType }) {
  const { t } = useTranslation();
  const { contactName } = useThread();
  const isOwn = useCurrentUser()?.id === userId;
  const teammate = useUser(userId);
  const organization = useOrganization();
  const authorNames = {
    customer: contactName,
    ai: t('ai'),
    user: isOwn ? t('you') : (teammate?.displayName ?? organization?.name),
  };
  return { authorName: authorNames[author], text: text || t(`contentTypes.${contentType}`) };
}
