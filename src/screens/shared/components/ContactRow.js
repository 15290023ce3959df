import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Text, Touchable } from '../../../components';
import { formatPhone } from '../../../format';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme';
import { FromChatBadge } from './FromChatBadge';

/** @param {{contact: import('../../../api/schema').components['schemas']['Contact']}} props */
export const ContactRow = memo(function ContactRow({ contact, onSelect }) {
  const { t } = useTranslation('contacts');
  const { joinParts } = useFormat();
  const [channelType] = Object.keys(contact.handles);
  const omitDisplayName = (values) =>
    values.filter((value) => value && value !== contact.displayName);
  const subtitle =
    joinParts(omitDisplayName([contact.company, contact.title])) ||
    omitDisplayName([contact.phone, contact.email]).map(formatPhone)[0] ||
    (channelType && t(`common:channelTypes.${channelType}`));
  return (
    <Touchable testID="contact-row" style={styles.row} onPress={() => onSelect(contact)}>
      <Avatar name={contact.displayName} channelType={channelType} />
      <View style={styles.texts}>
        <Text weight="semibold" size={16} numberOfLines={1}>
          {contact.displayName || t('unnamed')}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {contact.source === 'card' ? (
        <Badge tone="accent" icon={ScanLine} label={t('fromCard')} />
      ) : (
        contact.aiFields.length > 0 && <FromChatBadge />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, gap: 2 },
});
