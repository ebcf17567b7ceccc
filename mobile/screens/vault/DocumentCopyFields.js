import { formatFileSize, getErrorMessage, MAX_FILE_BYTES } from '@haulworthy/domain';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { PhotosField } from '../../components/form/index.js';
import { Banner, Button, IconButton, ListRow } from '../../components/ui/index.js';
import { useDocumentFiles } from '../../hooks/useDocumentFiles.js';

/** Holds the form's `pages` or its `file`, never both. */
export function DocumentCopyFields({ recoveryTarget }) {
  const { pickFile } = useDocumentFiles();
  const { clearErrors } = useFormContext();
  const { value: file, onChange: setFile } = useController({ name: 'file' }).field;
  const pages = useWatch({ name: 'pages' });
  const [errorMessage, setErrorMessage] = useState();

  async function chooseFile() {
    setErrorMessage(undefined);
    try {
      setFile(await pickFile());
      clearErrors('pages');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  if (file) {
    return (
      <ListRow
        icon="document-text-outline"
        title={file.name}
        subtitle={formatFileSize(file.byteCount)}
        trailing={
          <IconButton
            icon="trash-outline"
            label="Remove file"
            color="danger"
            onPress={() => setFile(null)}
          />
        }
      />
    );
  }
  return (
    <>
      <PhotosField
        name="pages"
        label="A photo of each page"
        stampsPosition={false}
        recoveryTarget={recoveryTarget}
      />
      {pages.length === 0 && (
        <>
          <Button
            label={`Choose a file (up to ${formatFileSize(MAX_FILE_BYTES)})`}
            icon="attach"
            variant="secondary"
            onPress={chooseFile}
          />
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
        </>
      )}
    </>
  );
}
