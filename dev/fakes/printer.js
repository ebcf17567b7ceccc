/** Keeps each printed `{ html, paperSize }` in `documents`, under the URI that it returns. */
export function createFakePrinter() {
  const documents = new Map();
  return {
    documents,
    async printToFile(document) {
      if (document.html.includes('src="file:')) throw new Error('iOS prints file:// images blank.');
      const uri = `file:///cache/Print/${documents.size}.pdf`;
      documents.set(uri, document);
      return uri;
    },
  };
}
