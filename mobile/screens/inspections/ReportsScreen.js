import {
  describeReportResult,
  formatDateTime,
  formatRegistrations,
  INSPECTION_KIND_LABELS,
  isDefectOpen,
  joinDetails,
  listReportDefects,
  REGION_TERMS,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  ListScreen,
  QueryState,
} from '../../components/ui/index.js';
import { useDefects } from '../../hooks/useDefects.js';
import { useInspectionDrafts } from '../../hooks/useInspectionDrafts.js';
import { useFilteredInspections } from '../../hooks/useInspections.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { ReportFilters } from './ReportFilters.js';
import { ReportBadges } from './ReportView.js';

function DraftBanners() {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { findVehicles } = useVehicles();
  return useInspectionDrafts().drafts.map((draft) => (
    <Banner
      key={draft.id}
      icon="create-outline"
      title={`Unfinished ${REGION_TERMS[draft.region].inspection}`}
      message={joinDetails([
        formatRegistrations(findVehicles(draft.vehicleIds)),
        formatDateTime(draft.startedAt, settings),
      ])}
      onPress={() => navigation.navigate('NewInspection', { draftId: draft.id })}
    />
  ));
}

function StartButton() {
  const navigation = useNavigation();
  const { terms } = useSettings();
  const { activeDraft } = useInspectionDrafts();
  return (
    <Button
      label={`${activeDraft ? 'Continue' : 'Start'} ${terms.inspection}`}
      icon="clipboard-outline"
      onPress={() => navigation.navigate('NewInspection')}
    />
  );
}

function NoReports({ isFiltered, onClearFilters }) {
  const { terms } = useSettings();
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title="No reports match"
        actionLabel="Clear filters"
        onAction={onClearFilters}
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-outline"
      title="No reports yet"
      message={`Each ${terms.inspection} you sign is kept here, ready to share.`}
    />
  );
}

export function ReportsScreen({ navigation }) {
  const { settings } = useSettings();
  const { defects } = useDefects();
  const [filters, setFilters] = useState({});
  const [includesOlder, setIncludesOlder] = useState(false);
  const { inspections, query } = useFilteredInspections({ ...filters, includesOlder });
  const openDefects = defects.filter(isDefectOpen);
  const isFiltered = Object.values(filters).some(Boolean);

  const header = (
    <>
      <DraftBanners />
      {openDefects.length > 0 && (
        <Banner
          tone={describeReportResult(openDefects).tone}
          title={describeReportResult(openDefects).label}
          message={uniq(openDefects.map(({ vehicleReg }) => vehicleReg)).join(', ')}
          onPress={() => navigation.navigate('OpenDefects')}
        />
      )}
      {(isFiltered || inspections.length > 0) && (
        <ReportFilters filters={filters} onChange={setFilters} />
      )}
    </>
  );
  return (
    <ListScreen
      header={header}
      items={inspections}
      renderItem={(inspection) => (
        <Card>
          <ListRow
            title={formatDateTime(inspection.at, settings)}
            subtitle={`${INSPECTION_KIND_LABELS[inspection.kind]} · ${formatRegistrations(inspection.vehicles)}`}
            onPress={() => navigation.navigate('Report', { inspectionId: inspection.id })}
          >
            <ReportBadges
              inspection={inspection}
              defects={listReportDefects(inspection, defects)}
            />
          </ListRow>
        </Card>
      )}
      empty={
        query.isSuccess ? (
          <NoReports isFiltered={isFiltered} onClearFilters={() => setFilters({})} />
        ) : null
      }
      ListFooterComponent={<QueryState query={query} />}
      onEndReached={() => setIncludesOlder(true)}
      footer={<StartButton />}
    />
  );
}
