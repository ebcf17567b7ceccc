import { repairReviewSchema, REVIEW_DECLARATION } from '@haulworthy/domain';
import { useState } from 'react';
import { FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { SignatureForm } from '../../components/form/SignatureForm.js';
import { Card } from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { useDriverName } from '../../hooks/useInspections.js';
import { DefectCard } from './DefectCard.js';
import { MissingDefectScreen } from './MissingDefectScreen.js';

const formSchema = repairReviewSchema.pick(['driverName']);

function RepairReviewForm({ defect, onDone }) {
  const driverName = useDriverName() ?? '';
  const { signRepairReview } = useDefects();
  const [review, setReview] = useState();
  const form = useSchemaForm(formSchema, { driverName });

  if (review) {
    return (
      <SignatureForm
        title={`${defect.itemLabel} · ${defect.vehicleReg}`}
        declaration={REVIEW_DECLARATION}
        signerName={review.driverName}
        onSign={(signature) => signRepairReview(review, signature)}
        onDone={onDone}
        onBack={() => setReview(undefined)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Sign"
      onSubmit={(values) => ({ ...values, defectId: defect.id })}
      onDone={setReview}
    >
      <DefectCard defect={defect} />
      <Card>
        <TextField
          name="driverName"
          label="Next driver"
          hint="The next person to drive it signs."
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  );
}

/** The third signature of a US report: the next driver's, before driving. */
export function RepairReviewScreen({ navigation, route }) {
  const defect = useDefects().findDefect(route.params.defectId);
  if (!defect) return <MissingDefectScreen />;
  return <RepairReviewForm defect={defect} onDone={() => navigation.goBack()} />;
}
