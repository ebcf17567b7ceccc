import {
  createRepairFormSchema,
  REPAIR_DECLARATIONS,
  REPAIR_OUTCOME_LABELS,
  toOptions,
} from '@haulworthy/domain';
import { useState } from 'react';
import {
  ChoiceField,
  DateTimeField,
  FormScreen,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { SignatureForm } from '../../components/form/SignatureForm.js';
import { Card } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useDefects } from '../../hooks/useDefects.js';
import { DefectRow } from './DefectRow.js';
import { MissingDefectScreen } from './MissingDefectScreen.js';

function RepairForm({ defect, onDone }) {
  const { clock } = useAdapters();
  const { signRepair } = useDefects();
  const [repair, setRepair] = useState();
  const form = useSchemaForm(createRepairFormSchema(defect, clock.getNow), {
    outcome: 'repaired',
    description: '',
    repairerName: '',
    repairedAt: clock.getNow(),
  });

  if (repair) {
    return (
      <SignatureForm
        title={`${defect.itemLabel} · ${defect.vehicleReg}`}
        declaration={REPAIR_DECLARATIONS[repair.outcome]}
        signerName={repair.repairerName}
        onSign={(signature) => signRepair(repair, signature)}
        onDone={onDone}
        onBack={() => setRepair(undefined)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Sign"
      onSubmit={(values) => ({ ...values, defectId: defect.id })}
      onDone={setRepair}
    >
      <Card>
        <DefectRow defect={defect} />
      </Card>
      <Card>
        <ChoiceField name="outcome" label="Outcome" options={toOptions(REPAIR_OUTCOME_LABELS)} />
        <TextField name="description" label="What was done?" multiline />
        <TextField
          name="repairerName"
          label="Who did it?"
          hint="This person signs next."
          autoCapitalize="words"
        />
        <DateTimeField name="repairedAt" label="When" />
      </Card>
    </FormScreen>
  );
}

export function RepairScreen({ navigation, route }) {
  const defect = useDefects().findDefect(route.params.defectId);
  if (!defect) return <MissingDefectScreen />;
  return <RepairForm defect={defect} onDone={() => navigation.goBack()} />;
}
