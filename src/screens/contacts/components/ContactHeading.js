import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';

/** @param {{contact: import('../../../api/schema').components['schemas']['Contact']}} props */
export function ContactHeading({ contact }) {
  const { t } = useTranslation('contacts');
  const { formatDate, joinParts } = useFormat();
  const channelNames = Object.keys(contact.handles).map((type) => t(`common:channelTypes.${type}`));
  const origin = t(`origins.${contact.source}`, { date: formatDate(contact.createdAt) });
  return (
    <View style={styles.heading}>
      <Avatar name={contact.displayName} size={76} />
      <Text role="heading" variant="title" size={22} align="center" selectable>
        {contact.displayName || t('unnamed')}
      </Text>
      <Text variant="label" color="textMuted" align="center">
        {joinParts([origin, ...channelNames])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
});
