import { groupBy } from 'es-toolkit';
import { AppText, Card, CheckRow, Screen } from '../../components/ui/index.js';
import { useLegalStatus } from '../../hooks/useLegalStatus.js';
import { useSettings } from '../../hooks/useSettings.js';
import { describeLegalStatus, LEGAL_APPEARANCES, LegalAnswer } from './LegalAnswer.js';
import { LegalCheckRow } from './LegalCheckRow.js';

export function LegalStatusScreen() {
  const { updateSettings } = useSettings();
  const { status, checks, isEmployed } = useLegalStatus();
  const groups = Object.entries(groupBy(checks, (check) => check.status));
  return (
    <Screen>
      <LegalAnswer {...describeLegalStatus({ status, checks })} />
      {groups.map(([groupStatus, groupChecks]) => (
        <Card key={groupStatus} title={LEGAL_APPEARANCES[groupStatus].checkLabel}>
          {groupChecks.map((check) => (
            <LegalCheckRow key={check.id} check={check} />
          ))}
        </Card>
      ))}
      <Card>
        <CheckRow
          label="I drive for an employer"
          hint="The vehicle’s and the company’s documents are theirs to keep."
          isChecked={isEmployed}
          onChange={(isChecked) => updateSettings({ isEmployed: isChecked })}
        />
      </Card>
      <AppText variant="caption" color="muted">
        This answer rests on what is recorded in Haulworthy. It cannot see your load, your weight or
        your fitness to drive.
      </AppText>
    </Screen>
  );
}
