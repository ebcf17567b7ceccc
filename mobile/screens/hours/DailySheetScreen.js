import {
  dailySheetSchema,
  defineText,
  formatDate,
  formatDutyStatus,
  formatTime,
  LOG_CERTIFICATION,
} from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { array, object } from 'yup';
import { FormScreen, TextField, useSchemaForm } from '../../components/form/index.js';
import { SignatureForm } from '../../components/form/SignatureForm.js';
import { Banner, Card, QueryScreen } from '../../components/ui/index.js';
import { useDailySheets } from '../../hooks/useDailySheets.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';

const formSchema = dailySheetSchema
  .omit(['signedAt', 'signatureFileId'])
  .shape({ locations: array(object({ location: defineText('Town and state').required() })) });

/** 49 CFR 395.8(c) asks for the town at each change of status. */
const listUnlocatedEntries = (day) =>
  day.entries.filter(
    ({ start, details }) => Date.parse(start) >= Date.parse(day.start) && !details.location,
  );

/** Leaves out the running totals, so that the clock does not render the form. */
const selectSheetDay = ({ days: [day] }) => ({
  day: day && {
    ...pick(day, ['date', 'timeZone', 'sheet']),
    hasDriving: day.totals.driveMinutes > 0,
    hasUnloggedTime: day.unloggedMinutes >= 1,
    unlocatedEntries: listUnlocatedEntries(day),
  },
});

function useSheetForm(day, unlocatedEntries) {
  const { settings } = useSettings();
  const { currentTruck, currentTrailer } = useVehicles();
  const { latestSheet } = useDailySheets();
  const { sheet = {} } = day;
  const previousSheet = day.sheet ?? latestSheet ?? {};
  return useSchemaForm(formSchema, {
    date: day.date,
    driverName: previousSheet.driverName ?? settings.name ?? '',
    miles: sheet.miles ?? (day.hasDriving ? '' : 0),
    vehicleNumbers:
      sheet.vehicleNumbers ?? [currentTruck?.reg, currentTrailer?.reg].filter(Boolean).join(', '),
    carrier: previousSheet.carrier ?? settings.company ?? '',
    officeAddress: previousSheet.officeAddress ?? '',
    coDriver: sheet.coDriver ?? '',
    shipment: sheet.shipment ?? '',
    locations: unlocatedEntries.map(({ id }) => ({ entryId: id, location: '' })),
  });
}

function SheetForm({ day, onDone }) {
  const { signSheet } = useDailySheets();
  const [unlocatedEntries] = useState(day.unlocatedEntries);
  const form = useSheetForm(day, unlocatedEntries);
  const [fields, setFields] = useState();
  const format = { region: 'US', timeZone: day.timeZone };
  const title = formatDate(day.date, format);
  if (fields) {
    return (
      <SignatureForm
        title={title}
        declaration={LOG_CERTIFICATION}
        signerName={fields.driverName}
        onSign={(signature) => signSheet(fields, signature)}
        onDone={onDone}
        onBack={() => setFields(undefined)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Continue to sign"
      onSubmit={(values) => values}
      onDone={setFields}
    >
      {day.hasUnloggedTime && (
        <Banner
          tone="warning"
          title="This day has unlogged time"
          message="Fill it before you sign."
        />
      )}
      <Card title={title}>
        <TextField name="miles" label="Miles driven" keyboardType="number-pad" unit="mi" />
        <TextField
          name="vehicleNumbers"
          label="Truck and trailer numbers"
          autoCapitalize="characters"
        />
        <TextField
          name="shipment"
          label="Shipping documents"
          hint="Their numbers, or the shipper and commodity."
        />
        <TextField name="coDriver" label="Co-driver" autoCapitalize="words" />
      </Card>
      {unlocatedEntries.length > 0 && (
        <Card title="Where you changed status">
          {unlocatedEntries.map((entry, index) => (
            <TextField
              key={entry.id}
              name={`locations.${index}.location`}
              label={`${formatDutyStatus(entry)} at ${formatTime(entry.start, format)}`}
              placeholder="Town, state"
              autoCapitalize="words"
            />
          ))}
        </Card>
      )}
      <Card>
        <TextField name="driverName" label="Your name" autoCapitalize="words" />
        <TextField name="carrier" label="Carrier" autoCapitalize="words" />
        <TextField name="officeAddress" label="Main office address" autoCapitalize="words" />
      </Card>
    </FormScreen>
  );
}

export function DailySheetScreen({ navigation, route }) {
  const { date } = route.params;
  const { day, query } = useDutyDays({ from: date, to: date }, selectSheetDay);
  if (day) return <SheetForm day={day} onDone={() => navigation.goBack()} />;
  return <QueryScreen query={query} />;
}
