import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../../components';
import { radius, spacing } from '../../../../theme';

const BUBBLE_SIZES = [
  { width: '55%', height: 54 },
  { width: '72%', height: 76 },
  { width: '42%', height: 54 },
  { width: '60%', height: 54 },
  { width: '68%', height: 76 },
];

export function TimelineSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" accessibilityLabel={t('loading')} style={styles.list}>
      {BUBBLE_SIZES.map((size, index) => (
        <Skeleton
          key={index}
          {...size}
          borderRadius={radius.bubble}
          style={index % 2 === 1 && styles.outbound}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.gutter,
    overflow: 'hidden',
  },
  outbound: { alignSelf: 'flex-end' },
});
