import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import { PAGE_MARGIN_PT, PAPER_SIZES_PT } from '../templates/paper.js';

// iOS takes the margins from this option, and Android from the document's @page rule.
const margins = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

/** Resolves to the URI of a PDF in the cache directory. */
async function printToFile({ html, paperSize }) {
  const { uri } = await Print.printToFileAsync({ html, ...PAPER_SIZES_PT[paperSize], margins });
  return uri;
}

export const printer = {
  printToFile,
  printToBytes: async (document) => new File(await printToFile(document)).bytes(),
};
