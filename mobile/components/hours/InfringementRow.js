import {
  formatDayTime,
  formatInfringementGrade,
  formatInfringementHeading,
} from '@haulworthy/domain';
import { ListRow } from '../ui/index.js';
import { TONE_ICONS } from '../ui/toneIcons.js';

export const getInfringementTone = ({ severity, isProvisional }) =>
  severity === 'serious' && !isProvisional ? 'danger' : 'warning';

/** `format` is `{ region, timeZone }`. */
export function InfringementRow({ infringement, format, onPress }) {
  const { at } = infringement;
  const tone = getInfringementTone(infringement);
  return (
    <ListRow
      icon={TONE_ICONS[tone]}
      iconColor={tone}
      title={formatInfringementHeading(infringement)}
      subtitle={`${formatInfringementGrade(infringement)}\n${formatDayTime(at, format)}`}
      onPress={onPress}
    />
  );
}
