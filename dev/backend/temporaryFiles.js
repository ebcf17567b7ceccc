import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Calls `run` with a new directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory(run) {
  const directory = await mkdtemp(join(tmpdir(), 'haulworthy-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Writes `contentsByFileName` to a temporary directory, and calls `run` with that directory. */
export const runWithFiles = (contentsByFileName, run) =>
  runInTemporaryDirectory(async (directory) => {
    for (const [fileName, content] of Object.entries(contentsByFileName)) {
      await writeFile(join(directory, fileName), content);
    }
    return run(directory);
  });
