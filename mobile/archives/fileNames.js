const MAX_BASE_NAME_LENGTH = 80;

/** Builds a file name from `name`, which can hold users' text. */
export function toFileName(name, extension) {
  const baseName = name
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .slice(0, MAX_BASE_NAME_LENGTH);
  return `${baseName.replaceAll(' ', '-') || 'Haulworthy'}.${extension}`;
}

// A file from a cloud drive can have no extension. Its MIME subtype, such as "pdf", then serves.
export const getFileExtension = ({ name, mimeType }) =>
  (/\.([a-z][a-z\d]{1,4})$/i.exec(name) ?? /(\w*)$/.exec(mimeType))[1];
