import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Row, Stack } from './layout.js';

/** Steps through past periods. `offset` is 0 for the current `unit`, and -1 for the one before. */
export function PeriodStepper({ title, unit, offset, onChange }) {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        onPress={() => onChange(offset - 1)}
      />
      <Stack fill>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={offset === 0}
        onPress={() => onChange(offset + 1)}
      />
    </Row>
  );
}
