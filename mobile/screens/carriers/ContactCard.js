import { formatUsPhone } from '@haulworthy/domain';
import { Card, ListRow } from '../../components/ui/index.js';
import { useLinks } from '../../hooks/useLinks.js';

export function ContactCard({ registration: { phone, email, address } }) {
  const { openUrl } = useLinks();
  if (!phone && !email && !address) return null;
  return (
    <Card title="Registered contact">
      {phone ? (
        <ListRow
          icon="call-outline"
          title={formatUsPhone(phone)}
          aria-label={`Call ${formatUsPhone(phone)}`}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      ) : null}
      {email ? <ListRow icon="mail-outline" iconColor="muted" title={email} /> : null}
      {address ? <ListRow icon="location-outline" iconColor="muted" title={address} /> : null}
    </Card>
  );
}
