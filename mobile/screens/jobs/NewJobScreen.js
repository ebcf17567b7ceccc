import { defineBoolean } from '@haulworthy/domain';
import { omit } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormScreen, useSchemaForm } from '../../components/form/index.js';
import { useJobs } from '../../hooks/useJobs.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { JobFields } from './JobFields.js';
import { getEmptyJobValues, jobFormSchema, omitUnusedTimeZones } from './jobForm.js';

const START_OPTIONS = [
  { value: true, label: 'Now' },
  { value: false, label: 'Later' },
];
const formSchema = jobFormSchema.shape({ startsNow: defineBoolean('Start') });

/** The optional `route.params.initialFields` are fields of the job, such as its cost sheet. */
export function NewJobScreen({ navigation, route }) {
  const { costSheet, ...initialValues } = route.params?.initialFields ?? {};
  const { settings } = useSettings();
  const { currentTruck } = useVehicles();
  const { activeJob, createJob } = useJobs();
  const form = useSchemaForm(formSchema, {
    ...getEmptyJobValues(settings),
    vehicleId: currentTruck?.id ?? null,
    startsNow: true,
    ...initialValues,
  });
  const startsNow = useWatch({ control: form.control, name: 'startsNow' }) && !activeJob;

  function saveJob(values) {
    const fields = omitUnusedTimeZones(omit(values, ['startsNow']));
    return createJob({ ...fields, costSheet }, { startsNow });
  }

  return (
    <FormScreen
      form={form}
      submitLabel={startsNow ? 'Start job' : 'Save as planned'}
      onSubmit={saveJob}
      onDone={(job) => navigation.replace('Job', { jobId: job.id })}
    >
      {!activeJob && <ChoiceField name="startsNow" label="Start" options={START_OPTIONS} />}
      <JobFields isCurrencyFixed={Boolean(costSheet)} />
    </FormScreen>
  );
}
