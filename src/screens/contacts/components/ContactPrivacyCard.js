import { useNavigation } from '@react-navigation/native';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListCard, ListRow, SectionTitle, SwitchRow } from '../../../components';
import { useHasRole } from '../../../hooks/useCurrentUser';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import {
  useEraseContactMutation,
  useUpdateContactMutation,
} from '../../../redux/endpoints/contacts';

function OptOutRow({ contact }) {
  const { t } = useTranslation('contacts');
  const reportResult = useMutationFeedback();
  const [updateContact, { isLoading, originalArgs }] = useUpdateContactMutation();
  return (
    <SwitchRow
      icon={MegaphoneOff}
      title={t('optOut.title')}
      subtitle={t('optOut.hint')}
      value={isLoading ? originalArgs.optedOut : contact.optedOut}
      disabled={isLoading}
      onValueChange={(optedOut) => reportResult(updateContact({ contactId: contact.id, optedOut }))}
    />
  );
}

function EraseRow({ contact }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const reportResult = useMutationFeedback();
  const [eraseContact, { isLoading }] = useEraseContactMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmErase() {
    if (await reportResult(eraseContact(contact.id), t('erase.done'))) {
      setIsConfirming(false);
      // The screens below may show the contact's conversations and deals, which are erased too.
      navigation.popToTop();
    }
  }

  return (
    <>
      <ListRow
        destructive
        icon={Trash}
        title={t('erase.action')}
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('erase.title')}
        message={t('erase.message', { name: contact.displayName })}
        confirmLabel={t('erase.confirm')}
        loading={isLoading}
        onConfirm={confirmErase}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** @param {{contact: import('../../../api/schema').components['schemas']['Contact']}} props */
export function ContactPrivacyCard({ contact }) {
  const { t } = useTranslation('contacts');
  const isAdmin = useHasRole('admin');
  return (
    <>
      <SectionTitle title={t('detail.privacy')} />
      <ListCard>
        <OptOutRow contact={contact} />
        {isAdmin && <EraseRow contact={contact} />}
      </ListCard>
    </>
  );
}
