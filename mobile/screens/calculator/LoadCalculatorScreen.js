import { convertLoadToJobFields } from '@haulworthy/domain';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import {
  FieldRow,
  FormError,
  submitForm,
  useDiscardConfirmation,
} from '../../components/form/index.js';
import { Button, Screen } from '../../components/ui/index.js';
import { useJobs } from '../../hooks/useJobs.js';
import { LoadFields } from './LoadFields.js';
import { LoadResults } from './LoadResults.js';
import { ProfitLayout } from './ProfitLayout.js';
import { SaveToJobDialog } from './SaveToJobDialog.js';
import { useLoadForm } from './useLoadForm.js';

/** The optional `route.params` are initial values, such as `{ fuelPrice, fuelUnit, currency }`. */
export function LoadCalculatorScreen({ navigation, route }) {
  const { jobs, updateJob } = useJobs();
  const { form, load } = useLoadForm(route.params);
  const [isChoosingJob, setIsChoosingJob] = useState(false);
  useDiscardConfirmation(useFormState({ control: form.control }).isDirty);
  const openJobs = jobs.filter((job) => job.state !== 'closed' && job.currency === load?.currency);

  function openScreen(name, params) {
    setIsChoosingJob(false);
    // The input has gone to a job, so leaving the calculator no longer discards it.
    form.reset(form.getValues());
    navigation.navigate(name, params);
  }

  const openNewJob = () => openScreen('NewJob', { initialFields: convertLoadToJobFields(load) });

  const openEvaluation = () => openScreen('LoadEvaluation', { load });

  async function saveToJob(job) {
    await updateJob(job, () => convertLoadToJobFields({ ...load, rate: load.rate ?? job.rate }));
    openScreen('Job', { jobId: job.id });
  }

  const chooseJob = () => (openJobs.length > 0 ? setIsChoosingJob(true) : openNewJob());

  const footer = (
    <>
      <FormError />
      <FieldRow>
        <Button
          label="Save to job"
          variant="secondary"
          onPress={() => submitForm(form, chooseJob)}
        />
        <Button label="Should I take it?" onPress={() => submitForm(form, openEvaluation)} />
      </FieldRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <ProfitLayout load={load}>
        <Screen footer={footer}>
          <LoadFields />
          <LoadResults load={load} />
        </Screen>
      </ProfitLayout>
      {isChoosingJob && (
        <SaveToJobDialog
          jobs={openJobs}
          onSelectJob={saveToJob}
          onNewJob={openNewJob}
          onClose={() => setIsChoosingJob(false)}
        />
      )}
    </FormProvider>
  );
}
