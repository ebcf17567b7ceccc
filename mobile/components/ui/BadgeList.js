import { compact } from 'es-toolkit';
import { Badge } from './Badge.js';
import { Row } from './layout.js';

/** `badges` are props of Badge. Falsy items are skipped, and an empty list renders nothing. */
export function BadgeList({ badges, gap }) {
  const visibleBadges = compact(badges);
  if (visibleBadges.length === 0) return null;
  return (
    <Row wrap gap={gap}>
      {visibleBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
