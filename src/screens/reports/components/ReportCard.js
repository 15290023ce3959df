import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { colors, radius, spacing } from '../../../theme';
import { ChangeBadge } from './ChangeBadge';

/**
 * @param {object} props Other props go to Card.
 * @param {string} [props.headline] The formatted main figure.
 * @param {object} [props.change] The props of the ChangeBadge beside `headline`.
 * @param {import('react').ReactNode} [props.action] Shown at the end of the title's line.
 */
export function ReportCard({ title, headline, change, action, children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
        {cardProps.onPress && <Icon icon={ChevronRight} size={18} color="textMuted" mirrored />}
      </View>
      {Boolean(headline) && (
        <View style={styles.headline}>
          <Text variant="title">{headline}</Text>
          <ChangeBadge {...change} />
        </View>
      )}
      {children}
    </Card>
  );
}

/** Replaces a chart that has no data. */
export function EmptyChart({ message }) {
  return (
    <View style={styles.empty}>
      <Text variant="label" color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { marginVertical: -spacing.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
  empty: { padding: spacing.lg, borderRadius: radius.button, backgroundColor: colors.input },
});
