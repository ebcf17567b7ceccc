import {
  calculateInvoiceTotals,
  CURRENCY_SYMBOLS,
  EMPTY_INVOICE_LINE,
  invoiceSchema,
  MAX_INVOICE_LINE_COUNT,
} from '@haulworthy/domain';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FieldRow, NumberField, TextField } from '../../components/form/index.js';
import { Button, Card, IconButton, Stack } from '../../components/ui/index.js';
import { InvoiceTotals } from './InvoiceTotals.js';

const amountsSchema = invoiceSchema.pick(['lines', 'taxPct']);

function DraftTotals({ format, currency }) {
  const [lines, taxPct] = useWatch({ name: ['lines', 'taxPct'] });
  if (!amountsSchema.isValidSync({ lines, taxPct })) return null;
  const amounts = amountsSchema.cast({ lines, taxPct });
  return (
    <InvoiceTotals invoice={{ format, currency, ...amounts, ...calculateInvoiceTotals(amounts) }} />
  );
}

export function InvoiceLineFields({ format }) {
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  const currency = useWatch({ name: 'currency' });
  return (
    <Card title="Charges">
      {fields.map(({ id }, index) => (
        <Stack key={id} gap="sm">
          <TextField
            name={`lines.${index}.desc`}
            label={`Line ${index + 1}`}
            placeholder="What you are charging for"
            multiline
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={`Remove line ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <FieldRow>
            <NumberField name={`lines.${index}.qty`} label="Quantity" />
            <NumberField
              name={`lines.${index}.unit`}
              label="Unit price"
              unit={CURRENCY_SYMBOLS[currency]}
            />
          </FieldRow>
        </Stack>
      ))}
      <Button
        label="Add a line"
        icon="add"
        variant="secondary"
        disabled={fields.length >= MAX_INVOICE_LINE_COUNT}
        onPress={() => append(EMPTY_INVOICE_LINE)}
      />
      <DraftTotals format={format} currency={currency} />
    </Card>
  );
}
