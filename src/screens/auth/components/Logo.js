import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../../theme';
import logo from '../../../theme/logo.json';

/** Karwan means caravan: a speech bubble around a camel's two humps. */
export function Logo() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={58} height={58} viewBox={`0 0 ${logo.size} ${logo.size}`}>
        <Path
          d={logo.bubblePath + logo.humpsPath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={logo.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: 30,
    backgroundColor: colors.accentSurface,
  },
});
