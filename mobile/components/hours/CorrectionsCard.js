import { describeCorrection, formatDateTime } from '@haulworthy/domain';
import { AppText, Card, ListRow } from '../ui/index.js';

export function CorrectionsCard({ day, format }) {
  return (
    <Card title="Corrections">
      {day.corrections.map((correction) => (
        <ListRow
          key={correction.id}
          title={correction.reason}
          subtitle={formatDateTime(correction.at, format)}
        >
          {describeCorrection(correction, day, format).map((line) => (
            <AppText key={line} variant="caption">
              {line}
            </AppText>
          ))}
        </ListRow>
      ))}
    </Card>
  );
}
