import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { AppText, Row, Stack } from '../ui/index.js';
import { useTheme } from '../../styles/theme.js';

const HEIGHT = 140;
const PADDING = 10;

/** Returns a function that maps the range of `values` onto `size` pixels, inside the padding. */
function createScale(values, size) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return (value) =>
    PADDING + (max === min ? 0.5 : (value - min) / (max - min)) * (size - 2 * PADDING);
}

/** `points` are at least two of `{ id, at, value }`, oldest first. */
export function TrendChart({ label, points, formatValue, formatInstant }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = points.map(({ value }) => value);
  const scaleX = createScale(
    points.map(({ at }) => Date.parse(at)),
    width,
  );
  const scaleY = createScale(values, HEIGHT);
  const dots = points.map(({ id, at, value }) => ({
    id,
    x: scaleX(Date.parse(at)),
    y: HEIGHT - scaleY(value),
  }));
  const [lowest, highest, latest] = [Math.min(...values), Math.max(...values), values.at(-1)].map(
    formatValue,
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={`${label} trend: lowest ${lowest}, highest ${highest}, latest ${latest}`}
      style={styles.chart}
    >
      <View style={styles.valueAxis}>
        <AppText variant="caption" color="muted">
          {highest}
        </AppText>
        <AppText variant="caption" color="muted">
          {lowest}
        </AppText>
      </View>
      <Stack gap="xs" fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {[PADDING, HEIGHT / 2, HEIGHT - PADDING].map((y) => (
            <Line key={y} x1={0} y1={y} x2={width} y2={y} stroke={colors.border} />
          ))}
          <Polyline
            points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {dots.map(({ id, x, y }) => (
            <Circle key={id} cx={x} cy={y} r={3.5} fill={colors.primary} />
          ))}
        </Svg>
        <Row wrap spread>
          <AppText variant="caption" color="muted">
            {formatInstant(points[0].at)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatInstant(points.at(-1).at)}
          </AppText>
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  valueAxis: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
});
