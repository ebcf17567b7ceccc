import { describePayScore, formatCount, MIN_RATER_COUNT } from '@haulworthy/domain';
import {
  AppText,
  Badge,
  Card,
  DetailRow,
  ProgressBar,
  Row,
  Stack,
} from '../../components/ui/index.js';

function ScoreDetails({ payScore: { score, paidPercent, averageDaysToPay } }) {
  const { label, tone } = describePayScore(score);
  return (
    <>
      <Row spread wrap>
        <AppText variant="display">
          {score}
          <AppText color="muted"> out of 100</AppText>
        </AppText>
        <Stack>
          <Badge tone={tone} label={label} />
        </Stack>
      </Row>
      <ProgressBar label="Pay score" fraction={score / 100} tone={tone} />
      <DetailRow label="Loads paid" value={`${paidPercent}%`} />
      {averageDaysToPay !== undefined && (
        <DetailRow label="Average time to pay" value={formatCount(averageDaysToPay, 'day')} />
      )}
    </>
  );
}

/** `payScore` is a result of `calculatePayScore`. */
export function PayScoreCard({ payScore }) {
  const { score, ratingCount, raterCount } = payScore;
  return (
    <Card title="Pay score">
      {score === undefined ? (
        <AppText>No score until {MIN_RATER_COUNT} drivers have rated this broker.</AppText>
      ) : (
        <ScoreDetails payScore={payScore} />
      )}
      <AppText variant="caption" color="muted">
        {ratingCount > 0
          ? `${formatCount(ratingCount, 'rating')} from ${formatCount(raterCount, 'driver')}`
          : 'No ratings yet. You can add one when you close a job.'}
      </AppText>
    </Card>
  );
}
