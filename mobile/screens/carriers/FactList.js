import { formatDate } from '@haulworthy/domain';
import { AppText, Badge, Icon, Row, Stack } from '../../components/ui/index.js';
import { TONE_ICONS } from '../../components/ui/toneIcons.js';
import { useSettings } from '../../hooks/useSettings.js';

// An empty circle beside a line of text would look like a radio button.
const FACT_ICONS = { ...TONE_ICONS, muted: 'remove-circle-outline' };

/** A fact that is older than `snapshotDate` shows its own date. */
export function FactList({ facts, snapshotDate }) {
  const { settings } = useSettings();
  return facts.map(({ key, label, value, detail, tone, asOf }) => (
    <Row key={key} gap="md" accessible>
      <Icon name={FACT_ICONS[tone]} size={26} color={tone} />
      <Stack gap="none" fill>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="label">{value}</AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
        {asOf < snapshotDate && (
          <Badge tone="warning" icon="time-outline" label={`As of ${formatDate(asOf, settings)}`} />
        )}
      </Stack>
    </Row>
  ));
}
