import { convertLoadToJobFields, loadSchema, OFFER_JOB_FIELDS } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { FormScreen } from '../../components/form/index.js';
import { Spinner } from '../../components/ui/index.js';
import { useJobs } from '../../hooks/useJobs.js';
import { useLoadEvaluation } from '../../hooks/useLoadEvaluation.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { omitUnusedTimeZones } from '../jobs/jobForm.js';
import { AnswersCard } from './AnswersCard.js';
import { OfferCard } from './OfferCard.js';
import { OfferDialog } from './OfferDialog.js';
import { TripCard } from './TripCard.js';
import { useOfferForm } from './useOfferForm.js';
import { VerdictLayout } from './VerdictLayout.js';

/** `route.params.load` is a value of `loadSchema`. */
export function LoadEvaluationScreen({ navigation, route }) {
  const { createJob } = useJobs();
  const { currentTruck } = useVehicles();
  const { form, schema, offer, setOffer } = useOfferForm(route.params.load);
  const { evaluation, plan, isPlanning, brokerQuery } = useLoadEvaluation(offer);
  const [editedSection, setEditedSection] = useState();
  if (!evaluation) return <Spinner />;

  const saveJob = () =>
    createJob({
      ...convertLoadToJobFields(pick(offer, Object.keys(loadSchema.fields))),
      ...omitUnusedTimeZones(pick(offer, OFFER_JOB_FIELDS)),
      pickup: offer.pickup ?? 'Pickup TBA',
      drop: offer.drop ?? 'Drop TBA',
      brokerName: brokerQuery.data?.snapshot?.registration?.name,
      vehicleId: currentTruck?.id,
    });

  return (
    <VerdictLayout evaluation={evaluation} currency={offer.currency} isPlanning={isPlanning}>
      <FormScreen
        form={form}
        submitLabel="Make it a job"
        submitVariant={evaluation.verdict === 'take' ? 'primary' : 'secondary'}
        onSubmit={saveJob}
        onDone={(job) => navigation.replace('Job', { jobId: job.id })}
      >
        <AnswersCard
          offer={offer}
          answers={evaluation.answers}
          brokerQuery={brokerQuery}
          onEdit={setEditedSection}
        />
        <OfferCard offer={offer} onEdit={setEditedSection} />
        {plan && <TripCard offer={offer} plan={plan} />}
      </FormScreen>
      {editedSection && (
        <OfferDialog
          section={editedSection}
          schema={schema}
          offer={offer}
          onSubmit={setOffer}
          onClose={() => setEditedSection(undefined)}
        />
      )}
    </VerdictLayout>
  );
}
