import { useLocale } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

/** Draws a lucide icon. `mirrored` flips one that points along the reading direction. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary', mirrored, ...glyphProps }) {
  const { direction } = useLocale();
  return (
    <View aria-hidden style={mirrored && direction === 'rtl' && styles.mirrored}>
      <Glyph size={size} color={colors[color]} {...glyphProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
