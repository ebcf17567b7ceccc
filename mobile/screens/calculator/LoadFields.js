import {
  CONSUMPTION_UNIT_LABELS,
  CURRENCY_SYMBOLS,
  DEADHEAD_LABELS,
  DISTANCE_UNIT_LABELS,
  FUEL_UNIT_LABELS,
} from '@haulworthy/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow, NumberField, UnitField } from '../../components/form/index.js';
import { Dialog } from '../../components/modal/Dialog.js';
import { Button, Card, ListRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { PER_FUEL_LABELS, SHORT_CONSUMPTION_LABELS } from './unitLabels.js';

function UnitsDialog({ isCurrencyFixed, onClose }) {
  return (
    <Dialog title="Units for this load" onClose={onClose}>
      {!isCurrencyFixed && <UnitField name="currency" />}
      <UnitField name="distanceUnit" />
      <UnitField name="consumptionUnit" />
      <UnitField name="fuelUnit" />
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}

/** The inputs of a `useLoadForm` form. */
export function LoadFields({ isCurrencyFixed }) {
  const { region } = useSettings().settings;
  const [isChoosingUnits, setIsChoosingUnits] = useState(false);
  const [currency, distanceUnit, consumptionUnit, fuelUnit] = useWatch({
    name: ['currency', 'distanceUnit', 'consumptionUnit', 'fuelUnit'],
  });
  const symbol = CURRENCY_SYMBOLS[currency];
  const unitLabels = [
    DISTANCE_UNIT_LABELS[distanceUnit],
    CONSUMPTION_UNIT_LABELS[consumptionUnit],
    FUEL_UNIT_LABELS[fuelUnit],
  ];
  return (
    <Card>
      <NumberField name="rate" label="Rate" unit={symbol} placeholder="Whole load" />
      <FieldRow>
        <NumberField name="loadedDist" label="Loaded" unit={distanceUnit} />
        <NumberField
          name="deadheadDist"
          label={DEADHEAD_LABELS[region]}
          unit={distanceUnit}
          placeholder="0"
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          name="consumption"
          label="Consumption"
          unit={SHORT_CONSUMPTION_LABELS[consumptionUnit]}
        />
        <NumberField
          name="fuelPrice"
          label="Fuel price"
          unit={`${symbol}/${PER_FUEL_LABELS[fuelUnit]}`}
        />
      </FieldRow>
      <FieldRow>
        <NumberField name="tolls" label="Tolls" unit={symbol} placeholder="0" />
        <NumberField name="other" label="Other costs" unit={symbol} placeholder="0" />
      </FieldRow>
      <ListRow
        title="Units"
        subtitle={unitLabels.join(' · ')}
        onPress={() => setIsChoosingUnits(true)}
      />
      {isChoosingUnits && (
        <UnitsDialog isCurrencyFixed={isCurrencyFixed} onClose={() => setIsChoosingUnits(false)} />
      )}
    </Card>
  );
}
