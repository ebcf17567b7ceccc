import { AppText, Button, Chips, Row } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useStopReportActions } from '../../hooks/useStopReports.js';

export function ReportVotes({ report }) {
  const { voteOnReport, removeReport } = useStopReportActions();
  const { run: sendVote } = useAction((vote) => voteOnReport(report, vote));
  if (report.isOwn) {
    return (
      <Row spread wrap>
        <AppText color="muted">Your report · {report.confirms} confirmed</AppText>
        <Button label="Remove" variant="danger" onPress={() => removeReport(report)} />
      </Row>
    );
  }
  const options = [
    { value: 'confirm', label: `Confirm (${report.confirms})` },
    { value: 'deny', label: `Not true (${report.denies})` },
  ];
  return (
    <Chips label="Is this true?" options={options} value={report.ownVote} onChange={sendVote} />
  );
}
