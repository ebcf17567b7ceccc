import { repairReviewSchema, REVIEW_DECLARATION } from '@haulworthy/domain';
import { useState } from 'react';
import { FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { SignatureForm } from '../../components/form/SignatureForm.js';
import { Card } from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { useDriverName } from '../../hooks/useInspections.js';
import { DefectCard } from './DefectCard.js';

const formSchema = repairReviewSchema.pick(['driverName']);

/** The third signature of a US report: the next driver's, before driving. */
export function RepairReviewScreen({ navigation, route }) {
  const { defectId } = route.params;
  const driverName = useDriverName() ?? '';
  const { findDefect, signRepairReview } = useDefects();
  const defect = findDefect(defectId);
  const [review, setReview] = useState();
  const form = useSchemaForm(formSchema, { driverName });

  if (review) {
    return (
      <SignatureForm
        title={`${defect.itemLabel} · ${defect.vehicleReg}`}
        declaration={REVIEW_DECLARATION}
        signerName={review.driverName}
        onSign={(signature) => signRepairReview(review, signature)}
        onDone={() => navigation.goBack()}
        onBack={() => setReview(undefined)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Sign"
      onSubmit={(values) => ({ ...values, defectId })}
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
