import { defineInstant } from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { DateTimeField, FormScreen, useSchemaForm } from '../../components/form/index.js';
import { Card, MissingRecordScreen } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useJob, useJobs } from '../../hooks/useJobs.js';
import { useSettings } from '../../hooks/useSettings.js';
import { CancellationFields, cancellationSchema } from './CancelJobDialog.js';
import { JobFields } from './JobFields.js';
import { getEmptyJobValues, jobFormSchema, omitUnusedTimeZones } from './jobForm.js';

const definePastInstant = (label) =>
  defineInstant(label).test(
    'past',
    'That time is in the future.',
    (instant, { options }) => !(Date.parse(instant) > Date.parse(options.context.clock.getNow())),
  );

const startedJobSchema = jobFormSchema.shape({ startedAt: definePastInstant('Start time') });
const closedJobSchema = startedJobSchema
  .concat(cancellationSchema)
  .shape({
    closedAt: definePastInstant('Closing time').test(
      'order',
      'The job cannot close before it started.',
      (closedAt, { parent }) => !(Date.parse(closedAt) < Date.parse(parent.startedAt)),
    ),
  });
const STATE_SCHEMAS = { planned: jobFormSchema, active: startedJobSchema, closed: closedJobSchema };

function EditJobForm({ job }) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  const { updateJob } = useJobs();
  const schema = STATE_SCHEMAS[job.state];
  const form = useSchemaForm(
    schema,
    pick({ ...getEmptyJobValues(settings), ...job }, Object.keys(schema.fields)),
    { context: { clock } },
  );
  return (
    <FormScreen
      form={form}
      onSubmit={(values) => updateJob(job, () => omitUnusedTimeZones(values))}
    >
      {job.isCancelled && (
        <Card>
          <CancellationFields currency={job.currency} />
        </Card>
      )}
      <JobFields isCurrencyFixed={Boolean(job.costSheet || job.isCancelled)} />
      {job.startedAt ? (
        <Card>
          <DateTimeField name="startedAt" label="Started" hint="Hours count from this time." />
          {job.closedAt ? <DateTimeField name="closedAt" label="Closed" /> : null}
        </Card>
      ) : null}
    </FormScreen>
  );
}

export function EditJobScreen({ route }) {
  const { job, query } = useJob(route.params.jobId);
  return job ? <EditJobForm job={job} /> : <MissingRecordScreen subject="job" query={query} />;
}
