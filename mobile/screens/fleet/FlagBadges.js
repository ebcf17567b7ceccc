import { listFleetFlags } from '@haulworthy/domain';
import { BadgeList } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

/** A row without flags gets `clearLabel`, unless the `query` that loaded it has since failed. */
export function FlagBadges({ row, query, clearLabel = 'Compliant' }) {
  const flags = listFleetFlags(row, useSettings().terms);
  const clearBadge = query.isError
    ? { label: 'Not confirmed' }
    : { tone: 'success', label: clearLabel };
  return <BadgeList badges={flags.length > 0 ? flags : [clearBadge]} gap="xs" />;
}
