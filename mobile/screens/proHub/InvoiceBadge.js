import { countDaysBetween, formatCount, formatDate } from '@haulworthy/domain';
import { Badge } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

function describeStatus({ status, dueOn, paidOn }, today, settings) {
  if (status === 'draft') return { label: 'Not sent', tone: 'warning', icon: 'create-outline' };
  if (status === 'void') return { label: 'Void', icon: 'ban' };
  if (status === 'paid') return { label: `Paid ${formatDate(paidOn, settings)}`, tone: 'success' };
  const overdueDays = countDaysBetween(dueOn, today);
  return overdueDays > 0
    ? { label: `${formatCount(overdueDays, 'day')} overdue`, tone: 'danger' }
    : { label: `Due ${formatDate(dueOn, settings)}`, tone: 'primary', icon: 'time-outline' };
}

export function InvoiceBadge({ invoice, today }) {
  return <Badge {...describeStatus(invoice, today, useSettings().settings)} />;
}
