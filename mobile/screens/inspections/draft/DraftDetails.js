import {
  convertDistance,
  formatDateTime,
  formatOdometer,
  isDefectItem,
  REGION_TERMS,
} from '@haulworthy/domain';
import { compact, uniqBy, upperFirst } from 'es-toolkit';
import { Button, Card, Chips, ListRow } from '../../../components/ui/index.js';
import { useInspections } from '../../../hooks/useInspections.js';
import { useObdSuggestions } from '../../../hooks/useObdSuggestions.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { DraftTextBox } from './DraftTextBox.js';

const MAX_RECENT_NAME_COUNT = 4;

function RecentNames({ label, names, value, onSave }) {
  const options = uniqBy(compact(names), (name) => name.toLowerCase())
    .slice(0, MAX_RECENT_NAME_COUNT)
    .map((name) => ({ value: name, label: name }));
  if (options.every((option) => option.value === value)) return null;
  return <Chips label={label} options={options} value={value} onChange={onSave} />;
}

function DongleOdometer({ truck, onSave }) {
  const { settings } = useSettings();
  const { odometer: reading } = useObdSuggestions(truck.id);
  if (!reading) return null;
  const { odometerUnit } = truck;
  const odometer = convertDistance(reading.value, reading.unit, odometerUnit).round().toNumber();
  return (
    <ListRow
      icon="bluetooth"
      title={formatOdometer({ odometer, odometerUnit })}
      subtitle={`From your dongle, ${formatDateTime(reading.at, settings)}`}
      trailing={
        <Button
          label="Use"
          aria-label="Use dongle reading"
          variant="secondary"
          onPress={() => onSave(String(odometer))}
        />
      }
    />
  );
}

export function DraftDetails({ draft, truck, lastReading, getError, onEdit }) {
  const { company } = useSettings().settings;
  const { inspections } = useInspections();
  const { operator: operatorTerm } = REGION_TERMS[draft.region];
  const bindField = (field) => ({
    value: draft[field],
    onSave: (text) => onEdit(() => ({ [field]: text })),
  });
  return (
    <Card title="Details">
      {truck && (
        <>
          <DraftTextBox
            label="Odometer"
            keyboardType="decimal-pad"
            unit={truck.odometerUnit}
            hint={lastReading && `Last reading: ${formatOdometer(lastReading)}`}
            error={getError('odometer')}
            {...bindField('odometerText')}
          />
          <DongleOdometer truck={truck} onSave={bindField('odometerText').onSave} />
        </>
      )}
      <DraftTextBox
        label="Your name"
        autoCapitalize="words"
        error={getError('driverName')}
        {...bindField('driverName')}
      />
      <DraftTextBox
        label={upperFirst(operatorTerm)}
        hint="Who you are driving for."
        autoCapitalize="words"
        error={getError('operator')}
        {...bindField('operator')}
      />
      <RecentNames
        label={`Recent ${operatorTerm}s`}
        names={[...inspections.map(({ operator }) => operator), company]}
        {...bindField('operator')}
      />
      {draft.items.some(isDefectItem) && (
        <>
          <DraftTextBox
            label="Defects reported to"
            hint="Your own name, if you run the truck yourself."
            autoCapitalize="words"
            error={getError('reportedTo')}
            {...bindField('reportedTo')}
          />
          <RecentNames
            label="Recently told"
            names={inspections.map(({ reportedTo }) => reportedTo)}
            {...bindField('reportedTo')}
          />
        </>
      )}
    </Card>
  );
}
