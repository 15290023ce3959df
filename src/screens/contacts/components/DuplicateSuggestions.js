import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, ConfirmSheet, ListCard, ListRow, SectionTitle } from '../../../components';
import { formatPhone } from '../../../format';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import {
  useListDuplicateContactsQuery,
  useMergeContactsMutation,
} from '../../../redux/endpoints/contacts';
import { colors, spacing } from '../../../theme';

function MergeSheet({ contact, duplicate, onClose }) {
  const { t } = useTranslation('contacts');
  const reportResult = useMutationFeedback();
  const [mergeContacts, { isLoading }] = useMergeContactsMutation();

  async function confirmMerge() {
    const request = mergeContacts({ contactId: contact.id, duplicateId: duplicate.id });
    await reportResult(request, t('merge.done'));
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t('merge.title')}
      message={t('merge.message', { duplicate: duplicate.displayName, name: contact.displayName })}
      confirmLabel={t('merge.confirm')}
      loading={isLoading}
      onConfirm={confirmMerge}
      onClose={onClose}
    />
  );
}

/** @param {{contact: import('../../../api/schema').components['schemas']['Contact']}} props */
export function DuplicateSuggestions({ contact }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { currentData: duplicates = [] } = useListDuplicateContactsQuery(contact.id, {
    refetchOnMountOrArgChange: true,
  });
  const [duplicateToMerge, setDuplicateToMerge] = useState(null);
  if (duplicates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('merge.suggestions')} />
      <ListCard style={styles.card}>
        {duplicates.map((duplicate) => (
          <View key={duplicate.id} style={styles.row}>
            <ListRow
              leading={<Avatar name={duplicate.displayName} size={36} />}
              title={duplicate.displayName}
              subtitle={formatPhone(duplicate.phone) || duplicate.email || duplicate.company}
              chevron={false}
              style={styles.contact}
              onPress={() => navigation.push('ContactDetail', { contactId: duplicate.id })}
            />
            <Button
              compact
              variant="secondary"
              label={t('merge.action')}
              onPress={() => setDuplicateToMerge(duplicate)}
            />
          </View>
        ))}
      </ListCard>
      {duplicateToMerge && (
        <MergeSheet
          contact={contact}
          duplicate={duplicateToMerge}
          onClose={() => setDuplicateToMerge(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.warningBorder },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  contact: { flex: 1 },
});
