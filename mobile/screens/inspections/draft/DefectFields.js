import {
  addDraftPhoto,
  formatDefectAssessment,
  INSPECTION_LIMITS,
  updateDraftItem,
} from '@haulworthy/domain';
import { xor } from 'es-toolkit';
import { Field } from '../../../components/form/index.js';
import { AddPhotoButtons } from '../../../components/media/AddPhotoButtons.js';
import { PhotoGrid } from '../../../components/media/PhotoGrid.js';
import { Chip, Chips, Row } from '../../../components/ui/index.js';
import { DraftTextBox } from './DraftTextBox.js';

const SAFETY_OPTIONS = [true, false].map((isSafeToDrive) => ({
  value: isSafeToDrive,
  label: formatDefectAssessment({ isSafeToDrive }),
}));

export function DefectFields({ draftId, checklistItem: { code, vehicles }, item, onEdit }) {
  const { photos = [], vehicleIds = [] } = item;
  const editItem = (getFields) => onEdit((draft) => updateDraftItem(draft, code, getFields));
  const toggleVehicle = (id) =>
    editItem((stored) => ({ vehicleIds: xor(stored.vehicleIds ?? [], [id]) }));
  const removePhoto = ({ fileId }) =>
    editItem((stored) => ({ photos: stored.photos.filter((photo) => photo.fileId !== fileId) }));
  return (
    <>
      {vehicles.length > 1 && (
        <Field label="On which vehicle?">
          <Row wrap>
            {vehicles.map(({ id, reg }) => (
              <Chip
                key={id}
                role="checkbox"
                label={reg}
                isSelected={vehicleIds.includes(id)}
                onPress={() => toggleVehicle(id)}
              />
            ))}
          </Row>
        </Field>
      )}
      <DraftTextBox
        label="What is wrong?"
        multiline
        maxLength={INSPECTION_LIMITS.noteLength}
        value={item.note}
        onSave={(note) => editItem(() => ({ note }))}
      />
      <Field label="Photos" hint={`At least 1, up to ${INSPECTION_LIMITS.photoCount}.`}>
        <PhotoGrid photos={photos} onRemove={removePhoto} />
        {photos.length < INSPECTION_LIMITS.photoCount && (
          <AddPhotoButtons
            recoveryTarget={{
              collectionName: 'inspectionDrafts',
              id: draftId,
              itemCode: code,
              label: 'your unfinished inspection',
            }}
            onAdd={(photo) => onEdit((draft) => addDraftPhoto(draft, code, photo))}
          />
        )}
      </Field>
      <Field label="Can it be driven?">
        <Chips
          label="Can it be driven?"
          options={SAFETY_OPTIONS}
          value={item.isSafeToDrive}
          onChange={(isSafeToDrive) => editItem(() => ({ isSafeToDrive }))}
        />
      </Field>
    </>
  );
}
