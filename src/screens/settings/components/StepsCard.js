import { useLocale } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radius, spacing } from '../../../theme';

/** Numbers each line of `steps`. */
export function StepsCard({ steps }) {
  const { formatNumber } = useFormat();
  const { direction } = useLocale();

  return (
    <Card style={styles.card}>
      {steps.split('\n').map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <Text variant="caption" weight="bold" color="accent" allowFontScaling={false}>
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text size={14} color="textSecondary" direction={direction} style={styles.instruction}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { flexDirection: 'row', gap: 10 },
  number: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
  },
  instruction: { flex: 1 },
});
