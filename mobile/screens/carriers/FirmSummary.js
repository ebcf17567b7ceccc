import { formatDateTime } from '@haulworthy/domain';
import { AppText, Banner, Card, Icon, Row, Stack } from '../../components/ui/index.js';
import { TONE_ICONS } from '../../components/ui/toneIcons.js';
import { useSettings } from '../../hooks/useSettings.js';

/** `record` is a watch or a broker, and `summary` its `{ tone, title, message }`. */
export function FirmSummary({ record: { snapshot, checkedAt, isStale }, summary, numbers }) {
  const { settings } = useSettings();
  const { name, tradeName } = snapshot?.registration ?? {};
  const captions = [
    tradeName && `Doing business as ${tradeName}`,
    numbers.join(' · '),
    checkedAt && `Checked ${formatDateTime(checkedAt, settings)}`,
  ].filter(Boolean);
  return (
    <Card>
      <Row>
        <Icon name={TONE_ICONS[summary.tone]} size={36} color={summary.tone} />
        <Stack fill>
          <AppText variant="title" role="heading" color={summary.tone}>
            {summary.title}
          </AppText>
        </Stack>
      </Row>
      {summary.message ? <AppText>{summary.message}</AppText> : null}
      <Stack gap="none">
        {name ? <AppText variant="label">{name}</AppText> : null}
        {captions.map((caption) => (
          <AppText key={caption} variant="caption" color="muted">
            {caption}
          </AppText>
        ))}
      </Stack>
      {isStale && (
        <Banner
          tone="warning"
          title="No fresh answer from FMCSA"
          message="This is the last record it gave."
        />
      )}
    </Card>
  );
}
