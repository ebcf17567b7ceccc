import {
  CURRENCIES,
  CURRENCY_SYMBOLS,
  formatFuelPrice,
  FUEL_MARKETS,
  getPumpCurrency,
  pumpPriceSchema,
} from '@haulworthy/domain';
import { useState } from 'react';
import { usePumpPriceReport } from '../../hooks/useFuelPrices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { ChoiceField, FormDialog, NumberField, useSchemaForm } from '../form/index.js';
import { Badge, Button, Row } from '../ui/index.js';
import { getPlaceTitle } from './describePlace.js';

const FUEL_CATEGORIES = ['fuel', 'truck_stop'];
const PRICE_HINTS = {
  UK_EU: 'As on the pump, such as 145.9 or 1.459.',
  US: 'As on the pump, such as 3.499.',
};

function PumpPriceDialog({ place, placeFile, onSent, onClose }) {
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

  async function sendReport(fields) {
    const report = { ...fields, placeId: place.id };
    await reportPumpPrice(report);
    onSent(report);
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
  // Each state names its station, because the list can recycle this row for another.
  const [sentReport, setSentReport] = useState();
  const [reportedPlace, setReportedPlace] = useState();
  if (!FUEL_CATEGORIES.includes(place.category)) return null;
  return (
    <Row wrap aria-live="polite">
      <Button
        label="Report price"
        aria-label={`Report price at ${getPlaceTitle(place, region)}`}
        icon="pricetag-outline"
        variant="secondary"
        onPress={() => setReportedPlace(place)}
      />
      {sentReport?.placeId === place.id && (
        <Badge tone="success" label={`You reported ${formatFuelPrice(sentReport)}`} />
      )}
      {reportedPlace && (
        <PumpPriceDialog
          place={reportedPlace}
          placeFile={placeFile}
          onSent={setSentReport}
          onClose={() => setReportedPlace(undefined)}
        />
      )}
    </Row>
  );
}
