import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../../theme';

/** An outline in the proportions of a business card. */
export function CardFrame({ style, children }) {
  return <View style={[styles.frame, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: 1.63,
    alignSelf: 'center',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.card,
  },
});
