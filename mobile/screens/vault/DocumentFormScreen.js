import { DOCUMENT_TYPES, documentSchema, findDocumentType } from '@haulworthy/domain';
import { compact, uniq } from 'es-toolkit';
import { useController, useFormContext } from 'react-hook-form';
import {
  DateField,
  FormScreen,
  SelectBox,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { VehicleField } from '../../components/form/VehicleField.js';
import { Banner, Card } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDocuments } from '../../hooks/useDocuments.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { DocumentCopyFields } from './DocumentCopyFields.js';

/** The type and its vehicle, which starts as the current truck for a vehicle's document. */
function TypeFields() {
  const { region } = useSettings().settings;
  const { currentTruck } = useVehicles();
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'type' });
  const type = findDocumentType(field.value);
  // A stored document can have a type of the other region.
  const types = uniq(compact([...DOCUMENT_TYPES[region], type]));

  function changeType(code) {
    if (code === field.value) return;
    field.onChange(code);
    const vehicle = findDocumentType(code).holder === 'vehicle' ? currentTruck : undefined;
    setValue('vehicleId', vehicle?.id ?? '');
  }

  return (
    <>
      <SelectBox
        label="Type"
        options={types.map(({ code, label }) => ({ value: code, label }))}
        value={field.value}
        error={fieldState.error?.message}
        onChange={changeType}
      />
      {type && (type.holder !== 'driver' || type.code === 'other') && <VehicleField />}
    </>
  );
}

/** Edits `documentId`, with a new copy if `isReplacing`, or adds one with `type` and `vehicleId`. */
export function DocumentFormScreen({ route }) {
  const { documentId, isReplacing, type, vehicleId } = route.params ?? {};
  const { findDocument, saveDocument } = useDocuments();
  const permissionRequest = useAction(useNotificationPermission().requestPermission);
  const document = findDocument(documentId) ?? { type, vehicleId, pages: [] };
  const form = useSchemaForm(documentSchema, {
    title: '',
    expiry: null,
    file: null,
    ...document,
    vehicleId: document.vehicleId ?? '',
    ...(isReplacing && { pages: [], file: null }),
  });
  const addsToStoredPages = document.pages.length > 0 && !isReplacing;
  const pagesTarget = {
    collectionName: 'documents',
    id: documentId,
    field: 'pages',
    label: 'your document',
  };

  async function submitDocument(values) {
    await saveDocument(values);
    if (values.expiry) await permissionRequest.run();
  }

  return (
    <FormScreen form={form} onSubmit={submitDocument}>
      {isReplacing && (
        <Banner message="Add the new copy and check its expiry date. The old copy stays until you save." />
      )}
      <Card>
        <DocumentCopyFields recoveryTarget={addsToStoredPages ? pagesTarget : undefined} />
      </Card>
      <Card>
        <TypeFields />
        <DateField
          name="expiry"
          label="Expiry date"
          hint="It goes in your calendar, with reminders."
          isClearable
        />
        <TextField name="title" label="Name (optional)" />
      </Card>
    </FormScreen>
  );
}
