import Clock from 'lucide-react-native/icons/clock';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '../../../../components';
import { colors, spacing } from '../../../../theme';
import { useThread } from '../../ThreadContext';

/** Replaces the input while the platform takes no free text. `unsentText` was typed before that. */
export function ClosedWindowNotice({ unsentText }) {
  const { t } = useTranslation('conversation');
  const { hasTemplates, openOverlay } = useThread();
  return (
    <Card>
      <View style={styles.title}>
        <Icon icon={Clock} size={16} color="warning" />
        <Text size={14} weight="semibold" color="warning" style={styles.titleText}>
          {t('window.title')}
        </Text>
      </View>
      <Text variant="label" color="textSecondary">
        {hasTemplates ? t('window.useTemplate') : t('window.wait')}
      </Text>
      {unsentText !== '' && (
        <Text
          selectable
          variant="label"
          align="content"
          numberOfLines={3}
          style={styles.unsentText}
        >
          {unsentText}
        </Text>
      )}
      {hasTemplates && (
        <Button
          label={t('templates.choose')}
          icon={LayoutTemplate}
          compact
          onPress={() => openOverlay('templates')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleText: { flex: 1 },
  unsentText: {
    paddingHorizontal: spacing.sm,
    borderStartWidth: 2,
    borderColor: colors.sheetBorder,
  },
});
