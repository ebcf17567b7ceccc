import {
  DEADHEAD_LABELS,
  formatDuration,
  formatMoney,
  formatNumber,
  formatZonedDayTime,
  SPEED_UNIT_LABELS,
} from '@haulworthy/domain';
import { Card, ListRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { OFFER_SECTIONS, STATUS_UNTIL_FREE_LABELS } from './OfferDialog.js';

/** Returns the lines of text for each of OFFER_SECTIONS that applies. */
function describeSections(offer, settings) {
  const { region } = settings;
  const formatDistance = (distance) => `${formatNumber(distance ?? 0)} ${offer.distanceUnit}`;
  const formatAppointment = (instant, timeZone) =>
    instant ? formatZonedDayTime(instant, { region, timeZone }) : 'No appointment';
  const rate = offer.rate ? formatMoney(offer.rate, offer.currency) : 'None yet';
  return {
    free: offer.freeAt
      ? [
          formatZonedDayTime(offer.freeAt, settings),
          `${STATUS_UNTIL_FREE_LABELS[offer.statusUntilFree]} until then`,
        ]
      : ['Now'],
    pickup: [
      offer.pickup,
      formatAppointment(offer.pickupAt, offer.pickupTimeZone),
      `${formatDuration(offer.dockWaitMinutes ?? 0)} wait · ${formatDuration(offer.loadingMinutes ?? 0)} loading`,
    ],
    drop: [offer.drop, formatAppointment(offer.dropAt, offer.dropTimeZone)],
    driving: [
      `${formatDistance(offer.deadheadDist)} ${DEADHEAD_LABELS[region].toLowerCase()} · ${formatDistance(offer.loadedDist)} loaded`,
      `${offer.averageSpeed} ${SPEED_UNIT_LABELS[offer.distanceUnit]} on average`,
    ],
    rate: [`${rate} · ${offer.targetMarginPct}% target margin`],
    ...(region === 'US' && { broker: [offer.brokerMc ? `MC ${offer.brokerMc}` : 'None'] }),
  };
}

export function OfferCard({ offer, onEdit }) {
  const { settings } = useSettings();
  return (
    <Card title="Based on">
      {Object.entries(describeSections(offer, settings)).map(([section, lines]) => (
        <ListRow
          key={section}
          title={OFFER_SECTIONS[section].title}
          subtitle={lines.filter(Boolean).join('\n')}
          onPress={() => onEdit(section)}
        />
      ))}
    </Card>
  );
}
