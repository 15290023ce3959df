import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useIsRightToLeft } from '../../../../hooks/useIsRightToLeft';
import { colors } from '../../../../theme';
import { layOutSegments } from './geometry';

const HEIGHT = 8;

/**
 * A stacked bar that grows along the reading direction, and is full at `maxValue`.
 *
 * @param {{segments: {value: number, color: string}[], maxValue: number}} props
 */
export function Bar({ segments, maxValue }) {
  const isRightToLeft = useIsRightToLeft();
  return (
    <View aria-hidden style={isRightToLeft && styles.mirrored}>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.control} />
        {layOutSegments(segments, maxValue).map(({ color, offsetPercent, widthPercent }) => (
          <Rect
            key={color}
            x={`${offsetPercent}%`}
            width={`${widthPercent}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
