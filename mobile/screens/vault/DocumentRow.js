import { findDocumentType, formatDate, getDocumentStatus } from '@haulworthy/domain';
import { Badge, ListRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';

const HOLDER_ICONS = { driver: 'id-card-outline', vehicle: 'truck', operator: 'briefcase-outline' };

export function DocumentStatusBadge({ document, today, settings }) {
  const expiry = document?.expiry && formatDate(document.expiry, settings);
  const badges = {
    missing: { tone: 'warning', label: 'Missing' },
    undated: { tone: 'muted', label: 'No expiry date', icon: 'help-circle-outline' },
    expired: { tone: 'danger', label: `Expired ${expiry}` },
    expiring: { tone: 'warning', label: `Expires ${expiry}`, icon: 'time' },
    valid: { tone: 'success', label: expiry ? `Valid until ${expiry}` : 'In your vault' },
  };
  return <Badge {...badges[getDocumentStatus(document, today)]} />;
}

/** Without `document`, the row says that one of `type` is missing. */
export function DocumentRow({ type, document, vehicle, today, settings, onPress }) {
  return (
    <ListRow
      icon={vehicle?.type === 'trailer' ? 'trailer' : HOLDER_ICONS[type.holder]}
      title={document?.title ?? type.label}
      subtitle={vehicle?.reg}
      onPress={onPress}
    >
      <DocumentStatusBadge document={document} today={today} settings={settings} />
    </ListRow>
  );
}

/** A DocumentRow that looks up the type and the vehicle of `document`. */
export function StoredDocumentRow({ document, today, onPress }) {
  const { settings } = useSettings();
  const { findVehicle } = useVehicles();
  return (
    <DocumentRow
      type={findDocumentType(document.type)}
      document={document}
      vehicle={findVehicle(document.vehicleId)}
      today={today}
      settings={settings}
      onPress={onPress}
    />
  );
}
