import { fleetSchema } from '@haulworthy/domain';
import { FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { useFleet } from '../../hooks/useFleet.js';
import { useSettings } from '../../hooks/useSettings.js';

export function FleetNameDialog({ onClose }) {
  const { company } = useSettings().settings;
  const { fleet, saveFleet } = useFleet();
  const form = useSchemaForm(fleetSchema, { name: fleet?.name ?? company ?? '' });
  return (
    <FormDialog form={form} title="Name your fleet" onSubmit={saveFleet} onClose={onClose}>
      <TextField
        name="name"
        label="Fleet name"
        hint="Drivers see it in their invitation."
        autoCapitalize="words"
      />
    </FormDialog>
  );
}
