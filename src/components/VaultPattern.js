import { memo } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';

/** The coffered vault: concentric arcs crossed by ribs, in a square of side `size`. */
export const VaultPattern = memo(function VaultPattern({
  size,
  innerRadius,
  arcCount,
  ribCount,
  color,
  opacity,
  style,
}) {
  const center = size / 2;
  const outerRadius = center - 1;
  const arcStep = (outerRadius - innerRadius) / (arcCount - 1);
  const radii = Array.from({ length: arcCount }, (_, index) => innerRadius + index * arcStep);
  const angles = Array.from({ length: ribCount }, (_, index) => (index * 2 * Math.PI) / ribCount);

  return (
    <Svg width={size} height={size} style={style}>
      <G stroke={color} strokeWidth={1.25} fill="none" opacity={opacity}>
        {radii.map((radius) => (
          <Circle key={radius} cx={center} cy={center} r={radius} />
        ))}
        {angles.map((angle) => (
          <Line
            key={angle}
            x1={center + innerRadius * Math.cos(angle)}
            y1={center + innerRadius * Math.sin(angle)}
            x2={center + outerRadius * Math.cos(angle)}
            y2={center + outerRadius * Math.sin(angle)}
          />
        ))}
      </G>
    </Svg>
  );
});
