import { useHours } from '../../hooks/useHours.js';
import { useInspections } from '../../hooks/useInspections.js';
import { useRoadsideDocuments } from '../../hooks/useRoadsideDocuments.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';

/** The first `steps` of an account, which `isNewAccount` until they are done or it signs a report. */
export function useSetupSteps() {
  const { terms } = useSettings();
  const { vehicles } = useVehicles();
  const { inspections } = useInspections();
  const { needsSetup } = useHours();
  const [licence] = useRoadsideDocuments();
  const steps = [
    { title: 'Tell us what you drive', route: 'VehicleForm', isDone: vehicles.length > 0 },
    { title: 'Add your recent hours', route: 'HoursSetup', isDone: !needsSetup },
    {
      title: `Photograph your ${terms.licence}`,
      route: 'DocumentForm',
      params: { type: licence.type.code },
      isDone: Boolean(licence.document),
    },
  ];
  return { steps, isNewAccount: inspections.length === 0 && steps.some(({ isDone }) => !isDone) };
}
