import { useEffect } from 'react';
import { QueryScreen } from '../../components/ui/index.js';
import { useCarrierWatch } from '../../hooks/useCarrierWatch.js';
import { useSettings } from '../../hooks/useSettings.js';
import { CarrierNumberForm } from './CarrierNumberForm.js';
import { CarrierRecord } from './CarrierRecord.js';
import { OperatorLicence } from './OperatorLicence.js';

function FmcsaCheck({ alertId }) {
  const { watch, query, watchNumber, setAlertsOn, removeWatch } = useCarrierWatch();
  const { refetch } = query;

  // A tap on an alert can arrive while this screen is already open.
  useEffect(() => {
    if (alertId) refetch();
  }, [alertId, refetch]);

  if (watch) {
    return (
      <CarrierRecord
        watch={watch}
        query={query}
        onAlertsChange={setAlertsOn}
        onRemove={removeWatch}
      />
    );
  }
  if (watch === null) return <CarrierNumberForm onSubmit={watchNumber} />;
  return <QueryScreen query={query} />;
}

export function CarrierCheckScreen({ route }) {
  const { settings } = useSettings();
  const alertId = route.params?.alertId;
  // Alerts go on after a change of region, so a tap must still lead to where they are turned off.
  return settings.region === 'US' || alertId ? (
    <FmcsaCheck alertId={alertId} />
  ) : (
    <OperatorLicence />
  );
}
