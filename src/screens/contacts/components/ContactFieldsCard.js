import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListCard, Text } from '../../../components';
import { formatPhone } from '../../../format';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useUndoContactFieldMutation } from '../../../redux/endpoints/contacts';
import { spacing } from '../../../theme';
import { FromChatBadge } from '../../shared/components/FromChatBadge';
import { CONTACT_FIELDS } from '../contactFields';

function UndoButton({ contactId, field }) {
  const { t } = useTranslation('contacts');
  const reportResult = useMutationFeedback();
  const [undoContactField, { isLoading }] = useUndoContactFieldMutation();
  return (
    <Button
      compact
      variant="link"
      label={t('common:actions.undo')}
      accessibilityLabel={t('detail.undoField', { field: t(`fields.${field}`) })}
      loading={isLoading}
      style={styles.undo}
      onPress={() => reportResult(undoContactField({ contactId, field }), t('detail.undone'))}
    />
  );
}

function FieldRow({ contactId, field, value, isFromChat, isMerged }) {
  const { t } = useTranslation('contacts');
  const label = t(`fields.${field}`);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.label}>
          <Text variant="caption" color="textMuted">
            {isMerged ? t('detail.otherValue', { field: label }) : label}
          </Text>
          {isFromChat && <FromChatBadge />}
        </View>
        <Text selectable>{field === 'phone' ? formatPhone(value) : value}</Text>
      </View>
      {isFromChat && <UndoButton contactId={contactId} field={field} />}
    </View>
  );
}

/** @param {{contact: import('../../../api/schema').components['schemas']['Contact']}} props */
export function ContactFieldsCard({ contact }) {
  const isFromChat = (field) => contact.aiFields.includes(field);
  // The heading already shows the name, so it gets a row only to offer Undo.
  const fields = CONTACT_FIELDS.filter(
    (field) => contact[field] && (field !== 'name' || isFromChat(field)),
  );
  if (fields.length + contact.otherValues.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {fields.map((field) => (
        <FieldRow
          key={field}
          contactId={contact.id}
          field={field}
          value={contact[field]}
          isFromChat={isFromChat(field)}
        />
      ))}
      {contact.otherValues.map(({ field, value }) => (
        <FieldRow key={`${field}:${value}`} field={field} value={value} isMerged />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  texts: { flex: 1 },
  label: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  undo: { marginEnd: -spacing.md },
});
