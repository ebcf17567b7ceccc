import { getJobRevenue, isJobUnpaid } from '@haulworthy/domain';
import { Badge, Row } from '../../components/ui/index.js';

export function JobBadges({ job, children }) {
  return (
    <Row wrap>
      {job.state === 'planned' && <Badge label="Planned" icon="calendar-outline" />}
      {job.state === 'active' && <Badge label="Active" tone="primary" icon="navigate" />}
      {job.isCancelled && <Badge label="Cancelled" icon="close-circle-outline" />}
      {isJobUnpaid(job) && <Badge label="Unpaid" tone="warning" icon="time" />}
      {job.paidOn ? <Badge label="Paid" tone="success" /> : null}
      {!getJobRevenue(job) && <Badge label="No rate" tone="warning" />}
      {job.isPrivate && <Badge label="Private" icon="eye-off-outline" />}
      {children}
    </Row>
  );
}
