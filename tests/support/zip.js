import { unzipSync } from 'fflate';
import { decodeDataUri } from '../../dev/fakes/fileSystem.js';

/** Returns `{ [path]: bytes }` for a ZIP that the fake sharing adapter wrote. */
export const readZipEntries = ({ uri }) => unzipSync(decodeDataUri(uri));
