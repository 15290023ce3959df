import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { colors, spacing } from '../../../theme';

/** `children` go below the message. */
export function WarningNotice({ message, children }) {
  return (
    <Card style={styles.notice}>
      <View style={styles.line}>
        <Icon icon={TriangleAlert} size={18} color="warning" />
        <Text variant="label" color="warning" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderColor: colors.warningBorder, backgroundColor: colors.warningSurface },
  line: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
