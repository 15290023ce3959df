import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../../../theme';

const MARKER_RADIUS = 4;

/** Draws `points`, a result of layOutPoints for `frame`, and marks `markedPoint`. */
export function TrendPlot({ points, markedPoint: { x, y }, frame: { width, height, inset } }) {
  const baseline = height - inset;
  const linePath = `M${points.map((point) => `${point.x},${point.y}`).join('L')}`;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {[inset, height / 2].map((gridY) => (
        <Line
          key={gridY}
          x2={width}
          y1={gridY}
          y2={gridY}
          stroke={colors.border}
          strokeDasharray="3 4"
        />
      ))}
      <Line x2={width} y1={baseline} y2={baseline} stroke={colors.border} />
      <Path d={`${linePath}V${baseline}H${points[0].x}Z`} fill="url(#trendFill)" />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Line x1={x} x2={x} y1={inset} y2={baseline} stroke={colors.accentBorder} />
      <Circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={2}
      />
    </Svg>
  );
}
