import {
  CURRENCY_SYMBOLS,
  getInvoiceFieldLabel,
  INVOICE_FORMAT_LABELS,
  INVOICE_TAX_LABELS,
  toOptions,
} from '@haulworthy/domain';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  FieldRow,
  NumberField,
  TextField,
  UnitField,
} from '../../components/form/index.js';
import { Card } from '../../components/ui/index.js';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };
const SUPPLIER_HINTS = {
  uk_vat: {
    registration: 'Such as your company number.',
    payment: 'Sort code and account, or IBAN.',
  },
  us_freight: {
    registration: 'Your MC and USDOT numbers.',
    payment: 'Bank details, or the address for checks.',
  },
};

const getFieldProps = (name) => ({ name, label: getInvoiceFieldLabel(name) });

export function CustomerFields({ format }) {
  return (
    <Card title="Bill to">
      <TextField {...getFieldProps('customerName')} autoCapitalize="words" />
      <TextField {...getFieldProps('customerAddress')} multiline />
      {format === 'uk_vat' && (
        <TextField
          {...getFieldProps('customerVatNumber')}
          {...CODE_INPUT_PROPS}
          placeholder="Optional"
        />
      )}
      <FieldRow>
        <TextField {...getFieldProps('reference')} {...CODE_INPUT_PROPS} />
        <DateField {...getFieldProps('suppliedOn')} />
      </FieldRow>
    </Card>
  );
}

export function ShipmentFields() {
  return (
    <Card title="Shipment">
      {['consignor', 'origin', 'consignee', 'destination', 'freightDescription'].map((name) => (
        <TextField key={name} {...getFieldProps(name)} autoCapitalize="words" />
      ))}
      <FieldRow>
        <NumberField {...getFieldProps('packageCount')} keyboardType="number-pad" />
        <TextField {...getFieldProps('weight')} placeholder="42,000 lb" />
      </FieldRow>
      <TextField {...getFieldProps('route')} placeholder="Optional" />
      <TextField {...getFieldProps('otherCarriers')} placeholder="If any" />
    </Card>
  );
}

export function TermsFields({ format }) {
  const [currency, taxPct, noVatReason, gbpExchangeRate] = useWatch({
    name: ['currency', 'taxPct', 'noVatReason', 'gbpExchangeRate'],
  });
  const isVatInvoice = format === 'uk_vat';
  const isUntaxed = Number(taxPct) === 0;
  // A field that holds text stays visible, so that its error can be seen.
  const showsReason = isVatInvoice && (isUntaxed || Boolean(noVatReason));
  const showsExchangeRate =
    isVatInvoice && ((currency !== 'GBP' && !isUntaxed) || Boolean(gbpExchangeRate));
  return (
    <Card title="Tax and terms">
      <UnitField name="currency" />
      <FieldRow>
        <NumberField name="taxPct" label={`${INVOICE_TAX_LABELS[format]} rate`} unit="%" />
        <NumberField {...getFieldProps('termsDays')} keyboardType="number-pad" />
      </FieldRow>
      {showsReason && (
        <TextField {...getFieldProps('noVatReason')} hint="Needed if you are registered for VAT." />
      )}
      {showsExchangeRate && (
        <NumberField
          {...getFieldProps('gbpExchangeRate')}
          unit={`£ for ${CURRENCY_SYMBOLS[currency]}1`}
          hint="UK VAT must also be shown in pounds."
        />
      )}
      <TextField
        {...getFieldProps('terms')}
        hint="Such as a discount for early payment, or a factoring notice."
        multiline
      />
    </Card>
  );
}

export function SupplierFields({ format }) {
  const hints = SUPPLIER_HINTS[format];
  return (
    <Card title="Your business">
      <ChoiceField {...getFieldProps('format')} options={toOptions(INVOICE_FORMAT_LABELS)} />
      <TextField {...getFieldProps('supplierName')} autoCapitalize="words" />
      <TextField {...getFieldProps('supplierAddress')} multiline />
      {format === 'uk_vat' && (
        <TextField
          {...getFieldProps('supplierVatNumber')}
          {...CODE_INPUT_PROPS}
          hint="Without one, set the VAT rate to 0."
        />
      )}
      <TextField {...getFieldProps('supplierRegistration')} hint={hints.registration} />
      <TextField {...getFieldProps('paymentDetails')} hint={hints.payment} multiline />
    </Card>
  );
}
