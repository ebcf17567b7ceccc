import { convertLoadToJobFields } from '@haulworthy/domain';
import { FormScreen } from '../../components/form/index.js';
import { MissingRecordScreen } from '../../components/ui/index.js';
import { useJob, useJobs } from '../../hooks/useJobs.js';
import { LoadFields } from './LoadFields.js';
import { LoadResults } from './LoadResults.js';
import { ProfitLayout } from './ProfitLayout.js';
import { useLoadForm } from './useLoadForm.js';

function CostSheetForm({ job }) {
  const { updateJob } = useJobs();
  const { form, load } = useLoadForm({
    ...job.costSheet,
    rate: job.rate ?? '',
    currency: job.currency,
  });
  return (
    <ProfitLayout load={load}>
      <FormScreen
        form={form}
        onSubmit={(values) => updateJob(job, () => convertLoadToJobFields(values))}
      >
        <LoadFields isCurrencyFixed />
        <LoadResults load={load} />
      </FormScreen>
    </ProfitLayout>
  );
}

export function CostSheetScreen({ route }) {
  const { job, query } = useJob(route.params.jobId);
  return job ? <CostSheetForm job={job} /> : <MissingRecordScreen subject="job" query={query} />;
}
