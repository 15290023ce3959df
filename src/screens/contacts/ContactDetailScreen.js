import { useTranslation } from 'react-i18next';

import { Button, QueryContent, Screen, ScrollContent, StackHeader } from '../../components';
import { useGetContactQuery } from '../../redux/endpoints/contacts';
import { useListConversationsInfiniteQuery } from '../../redux/endpoints/conversations';
import { useListDealsInfiniteQuery } from '../../redux/endpoints/deals';
import { ContactActions } from './components/ContactActions';
import { ContactFieldsCard } from './components/ContactFieldsCard';
import { ContactHeading } from './components/ContactHeading';
import { ContactPrivacyCard } from './components/ContactPrivacyCard';
import { DuplicateSuggestions } from './components/DuplicateSuggestions';
import { LinkedConversations } from './components/LinkedConversations';
import { LinkedDeals } from './components/LinkedDeals';

export function ContactDetailScreen({ navigation, route }) {
  const { t } = useTranslation('contacts');
  const { contactId } = route.params;
  const contactQuery = useGetContactQuery(contactId);
  const dealsQuery = useListDealsInfiniteQuery({ contactId });
  const conversationsQuery = useListConversationsInfiniteQuery({ contactId });
  const refetchAll = () =>
    Promise.all([contactQuery, dealsQuery, conversationsQuery].map((query) => query.refetch()));
  const editButton = contactQuery.currentData && contactQuery.error?.status !== 404 && (
    <Button
      compact
      variant="link"
      label={t('common:actions.edit')}
      onPress={() => navigation.navigate('ContactForm', { contact: contactQuery.currentData })}
    />
  );

  return (
    <Screen header={<StackHeader title={t('detail.title')} actions={editButton} />}>
      <QueryContent query={contactQuery}>
        {(contact) => (
          <ScrollContent testID="contact-detail" onRefresh={refetchAll}>
            <ContactHeading contact={contact} />
            <ContactActions contact={contact} conversationsQuery={conversationsQuery} />
            <ContactFieldsCard contact={contact} />
            <DuplicateSuggestions contact={contact} />
            <LinkedDeals contactId={contactId} query={dealsQuery} />
            <LinkedConversations contact={contact} query={conversationsQuery} />
            <ContactPrivacyCard contact={contact} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
