import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Chips that wrap inside a form. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
