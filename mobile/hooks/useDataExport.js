import { toPlainDate } from '@haulworthy/domain';
import { useMutation } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { generateExportEntries, loadExportContents } from '../archives/dataExport.js';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useSettings } from './useSettings.js';
import { useSharing } from './useSharing.js';

/**
 * `mutation.data` is `{ zipFiles, recordCount, fileCount, missingFiles, isSynced, hasServerData }`,
 * and `progress` counts the files. Unmounting cancels the export.
 */
export function useDataExport() {
  const { clock, sharing } = useAdapters();
  const database = useDatabase();
  const { timeZone } = useSettings().settings;
  const { createZipFiles } = useSharing();
  const [progress, setProgress] = useState();
  const abortControllerRef = useRef();
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function createExport() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(undefined);
    // An earlier export can fill gigabytes of the cache.
    await sharing.clearSharedFiles();
    await database.sync.runRecords();
    const { errorMessage, isNoSignal } = database.store.getState().sync.records;
    const contents = await loadExportContents(database, { isOffline: isNoSignal });
    const missingFiles = [];
    const entries = generateExportEntries(database, contents, {
      signal,
      onProgress: (doneCount) => setProgress({ doneCount, totalCount: contents.files.length }),
      onMissingFile: (file) => missingFiles.push(file),
    });
    const name = `Haulworthy export ${toPlainDate(clock.getNow(), timeZone)}`;
    const recordLists = [
      ...contents.collections.map(({ records }) => records),
      ...Object.values(contents.serverData.records ?? {}),
    ];
    return {
      zipFiles: await createZipFiles(name, entries),
      recordCount: sumBy(recordLists, (records) => records.length),
      fileCount: contents.files.length - missingFiles.length,
      missingFiles,
      isSynced: !errorMessage,
      hasServerData: Boolean(contents.serverData.records),
    };
  }

  return { mutation: useMutation({ mutationFn: createExport }), progress };
}
