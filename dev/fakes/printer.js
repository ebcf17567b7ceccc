/** Keeps each printed `{ html, paperSize }` in `documents`, under the URI that it returns. */
export function createFakePrinter() {
  const documents = new Map();

  async function printToFile(document) {
    if (document.html.includes('src="file:')) throw new Error('iOS prints file:// images blank.');
    const uri = `file:///cache/Print/${documents.size}.pdf`;
    documents.set(uri, document);
    return uri;
  }

  /** The bytes spell the document's URI. */
  const printToBytes = async (document) => new TextEncoder().encode(await printToFile(document));

  return { documents, printToFile, printToBytes };
}
