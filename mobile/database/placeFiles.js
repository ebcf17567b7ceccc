// A region's places are in the downloaded file or the bundled one, whichever was built later.
// The files hold nothing of a user, so the accounts on one phone share them.
import { openPlaceFile, PLACE_FILE_FORMAT_VERSION } from '@haulworthy/domain';
import { getPlaceFileBytes, getPlaceFileSummary } from '../api/places.js';

const getContentPath = (region) => `places/${region}.db`;

// A file of its own, so that a check for updates need not read the content.
const getBuiltAtPath = (region) => `places/${region}.built-at`;

/** Returns `{ bundled, downloaded }`: each an instant, or '' when there is no such file. */
async function readBuildTimes({ fileSystem, bundledPlaces }, region) {
  const path = getBuiltAtPath(region);
  const isDownloaded = await fileSystem.exists(path);
  return {
    bundled: bundledPlaces.getBuiltAt(region) ?? '',
    downloaded: isDownloaded ? new TextDecoder().decode(await fileSystem.readBytes(path)) : '',
  };
}

/** Resolves to a result of `openPlaceFile`, or to undefined when the phone has no file. */
export async function loadPlaceFile(adapters, region) {
  const { fileSystem, bundledPlaces } = adapters;
  const { bundled, downloaded } = await readBuildTimes(adapters, region);
  if (downloaded > bundled) {
    try {
      return openPlaceFile(await fileSystem.readBytes(getContentPath(region)));
    } catch {
      // The download is damaged, or from an earlier format. The next refresh replaces it.
      await fileSystem.removeFile(getBuiltAtPath(region));
    }
  }
  return bundled ? openPlaceFile(await bundledPlaces.readBytes(region)) : undefined;
}

/** Downloads the server's file if it is newer than the phone's, and resolves to whether it did. */
export async function refreshPlaceFile(adapters, api, region) {
  const summary = await getPlaceFileSummary(api, region);
  if (summary?.formatVersion !== PLACE_FILE_FORMAT_VERSION) return false;
  const { bundled, downloaded } = await readBuildTimes(adapters, region);
  if (summary.builtAt <= bundled || summary.builtAt <= downloaded) return false;
  // A server that has imported only the other region so far must not empty this one.
  if (summary.placeCount === 0 && bundled) return false;

  const bytes = await getPlaceFileBytes(api, region);
  // Throws for an incomplete download, before it can replace a good file.
  openPlaceFile(bytes);
  const { fileSystem } = adapters;
  await fileSystem.writeBytes(getContentPath(region), bytes);
  await fileSystem.writeBytes(getBuiltAtPath(region), new TextEncoder().encode(summary.builtAt));
  return true;
}
