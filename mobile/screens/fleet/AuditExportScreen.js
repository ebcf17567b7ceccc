import { AUDIT_KIND_LABELS, auditRequestSchema, toDateTime, toOptions } from '@haulworthy/domain';
import { FormProvider } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  FormError,
  submitForm,
  useSchemaForm,
} from '../../components/form/index.js';
import { AppText, Button, Card, Screen } from '../../components/ui/index.js';
import { useFleetActions } from '../../hooks/useFleetDashboard.js';
import { useToday } from '../../hooks/useToday.js';

/** Stays open after an export, so that the same dates serve each kind of record. */
export function AuditExportScreen() {
  const { exportAudit } = useFleetActions();
  const today = useToday();
  const form = useSchemaForm(auditRequestSchema, {
    kind: 'inspections',
    from: toDateTime(today, 'UTC').minus({ months: 3 }).toISODate(),
    to: today,
  });
  const footer = (
    <>
      <FormError />
      <Button
        label="Share CSV"
        icon="share-outline"
        onPress={() => submitForm(form, exportAudit)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        <Card>
          <ChoiceField name="kind" label="Records" options={toOptions(AUDIT_KIND_LABELS)} />
          <DateField name="from" label="From" />
          <DateField name="to" label="To" />
          <AppText variant="caption" color="muted">
            Includes former drivers, and reports that a driver has deleted.
          </AppText>
        </Card>
      </Screen>
    </FormProvider>
  );
}
