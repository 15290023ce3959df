import { StyleSheet, View } from 'react-native';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { colors } from '../theme';

/** Draws a lucide icon. `mirrored` flips one that points along the reading direction. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary', mirrored, ...glyphProps }) {
  const isRightToLeft = useIsRightToLeft();
  return (
    <View aria-hidden style={mirrored && isRightToLeft && styles.mirrored}>
      <Glyph size={size} color={colors[color]} {...glyphProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
