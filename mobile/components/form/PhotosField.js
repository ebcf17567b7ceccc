import { useController, useFormContext } from 'react-hook-form';
import { AddPhotoButtons } from '../media/AddPhotoButtons.js';
import { PhotoGrid } from '../media/PhotoGrid.js';
import { Field } from './Field.js';

/** Holds the array of a `definePhotos` field. Other props go to AddPhotoButtons. */
export function PhotosField({ name, label, hint, ...buttonProps }) {
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const photos = field.value ?? [];
  const removePhoto = ({ fileId }) =>
    field.onChange(photos.filter((photo) => photo.fileId !== fileId));
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PhotoGrid photos={photos} onRemove={removePhoto} />
      <AddPhotoButtons
        onAdd={(photo) => field.onChange([...(getValues(name) ?? []), photo])}
        {...buttonProps}
      />
    </Field>
  );
}
