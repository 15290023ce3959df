import { useTranslation } from 'react-i18next';

import { QueryContent, Sheet, Skeleton, Text } from '../../../../components';
import { useGetFullTextQuery } from '../../../../redux/endpoints/messages';
import { radius } from '../../../../theme';

/**
 * An e-mail with the quotes and the signature that its bubble leaves out.
 *
 * @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props
 */
export function FullTextSheet({ message, onClose }) {
  const { t } = useTranslation();
  const query = useGetFullTextQuery(message.id);
  return (
    <Sheet visible title={message.subject || t('channelTypes.email')} onClose={onClose}>
      <QueryContent query={query} skeleton={<Skeleton height={200} borderRadius={radius.card} />}>
        {({ text }) => (
          <Text selectable color="textSecondary" align="content">
            {text}
          </Text>
        )}
      </QueryContent>
    </Sheet>
  );
}
