import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme.js';

// Ionicons has no goods vehicles. These outlines are on a 24 by 24 grid.
const VEHICLE_PATHS = {
  truck:
    'M4.5 17H2V5h12v12H9.5M14 9h4.5L22 13v4h-2M14 17h1M7 14.5a2.5 2.5 0 1 0 .01 0M17.5 14.5a2.5 2.5 0 1 0 .01 0',
  trailer: 'M4.5 16H2V5h20v11H9.5M17 16v4M15.5 20h3M7 14.5a2.5 2.5 0 1 0 .01 0',
};

/** A decorative icon: `name` is "truck", "trailer" or an Ionicons name. */
export function Icon({ name, size = 24, color = 'text' }) {
  const { colors } = useTheme();
  // A glyph's line box is taller than its font size, so both kinds get the same square.
  const box = { width: size, height: size, flexShrink: 0 };
  if (!VEHICLE_PATHS[name])
    return (
      <Ionicons
        name={name}
        size={size}
        color={colors[color]}
        style={[box, { lineHeight: size }]}
        aria-hidden
      />
    );
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={box} aria-hidden>
      <Path
        d={VEHICLE_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
