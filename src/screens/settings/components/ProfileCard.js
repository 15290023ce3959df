import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, Text } from '../../../components';
import { spacing } from '../../../theme';

/** @param {{user: import('../../../api/schema').components['schemas']['User']}} props */
export function ProfileCard({ user }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <Card
      accessibilityHint={t('profile.title')}
      style={styles.card}
      onPress={() => navigation.navigate('Profile')}
    >
      <Avatar name={user.displayName} />
      <View style={styles.identity}>
        <Text weight="semibold" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      <Badge tone="accent" label={t(`common:roles.${user.role}`)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
});
