import { readdir, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';

export const hasExtension = (path, extensions) => extensions.includes(extname(path).toLowerCase());

async function expandPath(path, extensions) {
  if (!(await stat(path)).isDirectory()) return [path];
  const names = (await readdir(path)).filter(
    (name) => !name.startsWith('.') && hasExtension(name, extensions),
  );
  if (names.length === 0) throw new Error(`${path} has no ${extensions.join(', ')} file.`);
  return names.sort().map((name) => join(path, name));
}

/** Replaces each directory in `paths` with its files that have one of `extensions`. */
export const expandPaths = async (paths, extensions) =>
  (await Promise.all(paths.map((path) => expandPath(path, extensions)))).flat();
