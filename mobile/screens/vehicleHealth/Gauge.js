import { clamp } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { AppText } from '../../components/ui/index.js';
import { useTheme } from '../../styles/theme.js';

const WIDTH = 88;
const STROKE_WIDTH = 10;
const CENTER = WIDTH / 2;
const ARC_RADIUS = CENTER - STROKE_WIDTH / 2;
const NEEDLE_LENGTH = ARC_RADIUS - STROKE_WIDTH;

function getDialPoint(fraction, radius) {
  const angle = Math.PI * fraction;
  return { x: CENTER - radius * Math.cos(angle), y: CENTER - radius * Math.sin(angle) };
}

function Arc({ fraction, color }) {
  const [start, end] = [0, fraction].map((value) => getDialPoint(value, ARC_RADIUS));
  return (
    <Path
      d={`M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.x} ${end.y}`}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
    />
  );
}

function Needle({ fraction, color }) {
  const tip = getDialPoint(fraction, NEEDLE_LENGTH);
  return (
    <>
      <Arc fraction={fraction} color={color} />
      <Line
        x1={CENTER}
        y1={CENTER}
        x2={tip.x}
        y2={tip.y}
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={CENTER} cy={CENTER} r={STROKE_WIDTH / 2} fill={color} />
    </>
  );
}

/** A dial over its value. Without `fraction` it has no needle, so that it cannot be read as zero. */
export function Gauge({ label, text, note, fraction, isCurrent }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      aria-label={`${label}: ${[text, note].filter(Boolean).join(', ')}`}
      style={[styles.gauge, { flexBasis: WIDTH * Math.max(fontScale, 1) }]}
    >
      <Svg width={WIDTH} height={CENTER + STROKE_WIDTH}>
        <Arc fraction={1} color={colors.mutedSurface} />
        {fraction !== undefined && (
          <Needle
            fraction={clamp(fraction, 0, 1)}
            color={isCurrent ? colors.primary : colors.inputBorder}
          />
        )}
      </Svg>
      <AppText variant="title" color={isCurrent ? 'text' : 'muted'}>
        {text ?? '–'}
      </AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {note ? (
        <AppText variant="badge" color="muted" align="center">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ gauge: { flexGrow: 1, alignItems: 'center' } });
