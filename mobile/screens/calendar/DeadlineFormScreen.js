import {
  createPresetDeadline,
  DEADLINE_TYPE_LABELS,
  deadlineSchema,
  DEFAULT_REMIND_DAYS,
  findDeadlinePreset,
  REPEAT_INTERVAL_LABELS,
  toOptions,
} from '@haulworthy/domain';
import {
  ChoiceField,
  DateField,
  FormScreen,
  SelectField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { VehicleField } from '../../components/form/VehicleField.js';
import { AppText, Card } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeadlines } from '../../hooks/useDeadlines.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { Mcs150NumberBox } from './Mcs150NumberBox.js';
import { RemindDaysField } from './RemindDaysField.js';

const REPEAT_OPTIONS = [
  { value: null, label: 'Does not repeat' },
  ...toOptions(REPEAT_INTERVAL_LABELS),
];

/** A deadline that `hasDocument` takes its type, name and vehicle from that document. */
function DeadlineFields({ preset, hasDocument, today }) {
  const { region } = useSettings().settings;
  return (
    <Card title={preset?.title}>
      {preset?.hint ? <AppText color="muted">{preset.hint}</AppText> : null}
      {!preset && !hasDocument && (
        <>
          <ChoiceField name="type" label="Type" options={toOptions(DEADLINE_TYPE_LABELS[region])} />
          <TextField name="title" label="Name (optional)" />
        </>
      )}
      {preset?.code === 'mcs_150' && <Mcs150NumberBox today={today} />}
      <DateField
        name="dueDate"
        label="Due date"
        hint={hasDocument ? 'This is also the expiry date in your vault.' : undefined}
      />
      {!hasDocument && preset?.holder !== 'driver' && <VehicleField />}
      {!preset?.dueMonths && (
        <SelectField
          name="repeatInterval"
          label="Repeats"
          placeholder="Does not repeat"
          options={REPEAT_OPTIONS}
        />
      )}
    </Card>
  );
}

/** Edits `deadlineId`, or adds a deadline, from `presetCode` or for `vehicleId` if given. */
export function DeadlineFormScreen({ navigation, route }) {
  const { deadlineId, presetCode, vehicleId, returnRoute } = route.params ?? {};
  const { findDeadline, saveDeadline } = useDeadlines();
  const { currentTruck } = useVehicles();
  const permissionRequest = useAction(useNotificationPermission().requestPermission);
  const today = useToday();
  const storedDeadline = findDeadline(deadlineId);
  const preset = findDeadlinePreset(storedDeadline?.presetCode ?? presetCode);
  const deadline = storedDeadline ?? {
    remindDays: DEFAULT_REMIND_DAYS,
    ...(preset && createPresetDeadline(preset.code, today)),
    vehicleId: preset?.holder === 'vehicle' ? currentTruck?.id : vehicleId,
  };
  const form = useSchemaForm(deadlineSchema, {
    ...deadline,
    title: deadline.title ?? '',
    vehicleId: deadline.vehicleId ?? '',
  });

  async function submitDeadline(values) {
    await saveDeadline(values);
    if (values.remindDays.length > 0) await permissionRequest.run();
  }

  return (
    <FormScreen
      form={form}
      onSubmit={submitDeadline}
      onDone={returnRoute && (() => navigation.popTo(returnRoute))}
    >
      {!deadline.sourceKey && (
        <DeadlineFields preset={preset} hasDocument={Boolean(deadline.docId)} today={today} />
      )}
      <Card>
        <RemindDaysField />
      </Card>
    </FormScreen>
  );
}
