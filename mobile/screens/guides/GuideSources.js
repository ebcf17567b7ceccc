import { formatDate } from '@haulworthy/domain';
import { AppText, Card, Stack } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { GuideLink } from './GuideLink.js';

export function GuideSources({ guide, links = guide.links }) {
  const { settings } = useSettings();
  return (
    <Card title="Official pages">
      <Stack gap="none">
        {links.map((link) => (
          <GuideLink key={link.url} {...link} />
        ))}
      </Stack>
      <AppText variant="caption" color="muted">
        Reviewed {formatDate(guide.reviewDate, settings)}. {guide.scope} This is general guidance,
        not professional advice.
      </AppText>
    </Card>
  );
}
