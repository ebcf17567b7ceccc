// A file from a cloud drive can have no extension. Its MIME subtype, such as "pdf", then serves.
export const getFileExtension = ({ name, mimeType }) =>
  (/\.([a-z][a-z\d]{1,4})$/i.exec(name) ?? /(\w*)$/.exec(mimeType))[1];
