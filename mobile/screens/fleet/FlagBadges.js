import { listFleetFlags } from '@haulworthy/domain';
import { Badge, Row } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

/** A row without flags gets `clearLabel`, unless the `query` that loaded it has since failed. */
export function FlagBadges({ row, query, clearLabel = 'Compliant' }) {
  const flags = listFleetFlags(row, useSettings().terms);
  const clearBadge = query.isError
    ? { label: 'Not confirmed' }
    : { tone: 'success', label: clearLabel };
  return (
    <Row wrap gap="xs">
      {(flags.length > 0 ? flags : [clearBadge]).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
