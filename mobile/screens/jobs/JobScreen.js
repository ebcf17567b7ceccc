import { isJobUnpaid } from '@haulworthy/domain';
import { useRef } from 'react';
import { Card, MissingRecordScreen, QueryState, Screen } from '../../components/ui/index.js';
import { useJob } from '../../hooks/useJobs.js';
import { useJobTimeline } from '../../hooks/useJobTimeline.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { RateBrokerPrompt } from '../carriers/RateBrokerPrompt.js';
import { DetentionControl } from '../detention/DetentionControl.js';
import { MainJobAction, SecondaryJobActions } from './JobActions.js';
import { JobSummary } from './JobSummary.js';
import { JobTimeline } from './JobTimeline.js';

function JobDetails({ job }) {
  const scrollRef = useRef();
  const { settings } = useSettings();
  const vehicle = useVehicles().findVehicle(job.vehicleId);
  const { inspection, minutes, sessions, failedQuery } = useJobTimeline(job);
  const scrollToProfit = () => scrollRef.current?.scrollTo({ y: 0 });
  const hasNextStep = job.state !== 'closed' || isJobUnpaid(job);
  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        hasNextStep && <MainJobAction job={job} inspection={inspection} onClosed={scrollToProfit} />
      }
    >
      {failedQuery && <QueryState query={failedQuery} />}
      <JobSummary
        job={job}
        vehicle={vehicle}
        sessions={sessions}
        onDutyMinutes={minutes.onDutyMinutes}
        settings={settings}
      />
      {job.state === 'active' && (
        <Card>
          <DetentionControl job={job} />
        </Card>
      )}
      <RateBrokerPrompt job={job} />
      <JobTimeline
        job={job}
        inspection={inspection}
        minutes={minutes}
        sessions={sessions}
        settings={settings}
      />
      <SecondaryJobActions job={job} />
    </Screen>
  );
}

export function JobScreen({ route }) {
  const { job, query } = useJob(route.params.jobId);
  return job ? <JobDetails job={job} /> : <MissingRecordScreen subject="job" query={query} />;
}
