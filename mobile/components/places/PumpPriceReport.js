import {
  CURRENCIES,
  CURRENCY_SYMBOLS,
  formatFuelPrice,
  FUEL_MARKETS,
  getPumpCurrency,
  pumpPriceSchema,
} from '@haulworthy/domain';
import { useState } from 'react';
import { showToast } from '../../hooks/toast.js';
import { usePumpPriceReport } from '../../hooks/useFuelPrices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { ChoiceField, FormDialog, NumberField, useSchemaForm } from '../form/index.js';
import { Button, Row } from '../ui/index.js';
import { getPlaceTitle } from './describePlace.js';

const FUEL_CATEGORIES = ['fuel', 'truck_stop'];
const PRICE_HINTS = {
  UK_EU: 'As on the pump, such as 145.9 or 1.459.',
  US: 'As on the pump, such as 3.499.',
};

function PumpPriceDialog({ place, placeFile, onClose }) {
  const { region } = useSettings().settings;
  const reportPumpPrice = usePumpPriceReport();
  const currency = getPumpCurrency({
    region,
    areaCode: placeFile.findNearestTown(place)?.areaCode,
  });
  const form = useSchemaForm(pumpPriceSchema, { currency, price: '' });
  const currencyOptions = CURRENCIES.filter((code) => FUEL_MARKETS[code].region === region).map(
    (code) => ({ value: code, label: `${CURRENCY_SYMBOLS[code]} ${code}` }),
  );

  async function sendReport(report) {
    await reportPumpPrice({ ...report, placeId: place.id });
    showToast(`Thanks. You reported ${formatFuelPrice(report)}.`);
  }

  return (
    <FormDialog
      form={form}
      title={getPlaceTitle(place, region)}
      submitLabel="Send price"
      onSubmit={sendReport}
      onClose={onClose}
    >
      <NumberField
        name="price"
        label={`Diesel price a ${FUEL_MARKETS[currency].unitName}`}
        hint={PRICE_HINTS[region]}
        autoFocus
      />
      {currencyOptions.length > 1 && (
        <ChoiceField name="currency" label="Currency" options={currencyOptions} />
      )}
    </FormDialog>
  );
}

/** A button that opens the price form. Renders nothing for a place that sells no fuel. */
export function PumpPriceReport({ place, placeFile }) {
  const { region } = useSettings().settings;
  // The state holds the place, so the report keeps its station if the list recycles this row.
  const [reportedPlace, setReportedPlace] = useState();
  if (!FUEL_CATEGORIES.includes(place.category)) return null;
  return (
    <Row>
      <Button
        label="Report price"
        aria-label={`Report price at ${getPlaceTitle(place, region)}`}
        icon="pricetag-outline"
        variant="secondary"
        onPress={() => setReportedPlace(place)}
      />
      {reportedPlace && (
        <PumpPriceDialog
          place={reportedPlace}
          placeFile={placeFile}
          onClose={() => setReportedPlace(undefined)}
        />
      )}
    </Row>
  );
}
