import { CURRENCY_SYMBOLS, DEADHEAD_LABELS, SPEED_UNIT_LABELS } from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateTimeField,
  FieldRow,
  FormDialog,
  NumberField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { ZonedTimeFields } from '../../components/form/ZonedTimeFields.js';
import { useSettings } from '../../hooks/useSettings.js';

export const STATUS_UNTIL_FREE_LABELS = { drive: 'Driving', other: 'Working', rest: 'Resting' };

const STATUS_OPTIONS = Object.entries(STATUS_UNTIL_FREE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

function FreeFields() {
  const freeAt = useWatch({ name: 'freeAt' });
  return (
    <>
      <DateTimeField name="freeAt" label="Ready to leave" hint="Empty means now." isClearable />
      {freeAt ? (
        <ChoiceField
          name="statusUntilFree"
          label="Until then I am"
          hint="The breaks and rests that this needs are allowed for."
          options={STATUS_OPTIONS}
        />
      ) : null}
    </>
  );
}

function AppointmentFields({ site }) {
  return (
    <>
      <TextField name={site} label="Place" placeholder="Optional" autoCapitalize="words" />
      <ZonedTimeFields
        name={`${site}At`}
        label="Appointment"
        timeZoneName={`${site}TimeZone`}
        timeZoneLabel="Time zone"
      />
    </>
  );
}

function PickupFields() {
  return (
    <>
      <AppointmentFields site="pickup" />
      <FieldRow>
        <NumberField name="dockWaitMinutes" label="Wait at pickup" unit="min" placeholder="0" />
        <NumberField name="loadingMinutes" label="Loading time" unit="min" placeholder="0" />
      </FieldRow>
    </>
  );
}

function DropFields() {
  return <AppointmentFields site="drop" />;
}

function DrivingFields() {
  const { region } = useSettings().settings;
  const unit = useWatch({ name: 'distanceUnit' });
  return (
    <>
      <FieldRow>
        <NumberField
          name="deadheadDist"
          label={DEADHEAD_LABELS[region]}
          unit={unit}
          placeholder="0"
        />
        <NumberField name="loadedDist" label="Loaded" unit={unit} />
      </FieldRow>
      <NumberField
        name="averageSpeed"
        label="Average speed"
        hint="While moving, with traffic and towns."
        unit={SPEED_UNIT_LABELS[unit]}
      />
    </>
  );
}

function RateFields() {
  const currency = useWatch({ name: 'currency' });
  return (
    <>
      <NumberField name="rate" label="Offered rate" unit={CURRENCY_SYMBOLS[currency]} />
      <NumberField
        name="targetMarginPct"
        label="Target margin"
        hint="The share of a rate that you want left after all costs."
        unit="%"
      />
    </>
  );
}

function BrokerFields() {
  return <TextField name="brokerMc" label="MC number" keyboardType="number-pad" />;
}

export const OFFER_SECTIONS = {
  free: { title: 'Free from', Fields: FreeFields },
  pickup: { title: 'Pickup', Fields: PickupFields },
  drop: { title: 'Drop', Fields: DropFields },
  driving: { title: 'Distance and speed', Fields: DrivingFields },
  rate: { title: 'Rate', Fields: RateFields },
  broker: { title: 'Broker', Fields: BrokerFields },
};

/** Edits one `section` of `offer`, and submits the whole offer. */
export function OfferDialog({ section, schema, offer, onSubmit, onClose }) {
  const { title, Fields } = OFFER_SECTIONS[section];
  const form = useSchemaForm(schema, offer);
  return (
    <FormDialog
      form={form}
      title={title}
      submitLabel="Update"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Fields />
    </FormDialog>
  );
}
