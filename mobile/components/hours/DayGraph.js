import { formatDuration } from '@haulworthy/domain';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { FONTS, useTheme } from '../../styles/theme.js';
import { renderDayGraph } from '../../templates/dayGraph.js';

/** `day` is one of the days of `summarizeDays`, of any driver. */
export function DayGraph({ day }) {
  const { colors } = useTheme();
  const { markup, aspectRatio } = renderDayGraph(day, {
    size: 'compact',
    colors: { text: colors.muted, grid: colors.border, line: colors.primary },
    fontFamily: FONTS.regular,
  });
  const totals = day.rows.map(({ label, minutes }) => `${label} ${formatDuration(minutes)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Day graph: ${totals.join(', ')}`}
      style={{ aspectRatio }}
    >
      <SvgXml xml={markup.text} width="100%" height="100%" />
    </View>
  );
}
