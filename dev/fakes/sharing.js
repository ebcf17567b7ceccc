/** Keeps what was shared in `sharedItems`. The item of a PDF has the printed `document`. */
export function createFakeSharing(printer) {
  const sharedItems = [];
  return {
    sharedItems,
    shareFile: async (file) =>
      sharedItems.push({ ...file, document: printer.documents.get(file.uri) }),
    shareText: async (text) => sharedItems.push({ text }),
    clearSharedFiles: async () => sharedItems.splice(0),
  };
}
