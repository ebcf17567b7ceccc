import { selectApplicableItems } from '@haulworthy/domain';
import { AppText, Button, Card, CheckRow, Screen, Stack } from '../../components/ui/index.js';
import { COVER_NEED_LABELS } from '../../content/insurance/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSharing } from '../../hooks/useSharing.js';
import { useToday } from '../../hooks/useToday.js';
import { renderInsuranceChecklist } from '../../templates/insuranceChecklist.js';
import { GuideSources } from './GuideSources.js';

const EMPTY_GROUP_MESSAGES = {
  law: 'Nothing for you to buy. The firm you drive for must insure the vehicle while you work for it.',
  contract: 'Nothing, from your answers.',
  optional: 'Nothing more to suggest.',
};

function CoverGroup({ need, covers }) {
  return (
    <Stack gap="sm">
      <AppText variant="title" role="heading">
        {COVER_NEED_LABELS[need]}
      </AppText>
      <Card>
        {covers.length === 0 && <AppText color="muted">{EMPTY_GROUP_MESSAGES[need]}</AppText>}
        {covers.map(({ code, name, limit, reason }) => (
          <Stack key={code} gap="none">
            <AppText variant="label">{name}</AppText>
            {limit ? <AppText>{limit}</AppText> : null}
            <AppText variant="caption" color="muted">
              {reason}
            </AppText>
          </Stack>
        ))}
      </Card>
    </Stack>
  );
}

export function InsuranceResult({ guide, steps, answers, progress }) {
  const { settings } = useSettings();
  const { sharePdf } = useSharing();
  const today = useToday();
  const { tickedCodes } = progress;
  const covers = selectApplicableItems(guide.covers, answers);
  const checklist = selectApplicableItems(guide.checklist, answers);

  const shareChecklist = () =>
    sharePdf(
      'Insurance quote request',
      renderInsuranceChecklist({ steps, answers, covers, checklist, tickedCodes, settings, today }),
    );

  return (
    <Screen
      footer={
        <Button label="Share with an insurer" icon="share-outline" onPress={shareChecklist} />
      }
    >
      {Object.keys(COVER_NEED_LABELS).map((need) => (
        <CoverGroup key={need} need={need} covers={covers.filter((cover) => cover.need === need)} />
      ))}
      <Card title="Checklist for your quote">
        {checklist.map(({ code, text }) => (
          <CheckRow
            key={code}
            label={text}
            isChecked={tickedCodes.includes(code)}
            onChange={() => progress.toggleTick(code)}
          />
        ))}
      </Card>
      <Button
        label="Change my answers"
        variant="secondary"
        onPress={() => progress.setStepIndex(1)}
      />
      <GuideSources guide={guide} />
    </Screen>
  );
}
