import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { glob } from 'tinyglobby';

/** Imports the modules of `directory` in name order: those in `names`, or all if it is empty. */
export async function importModules(directory, names = []) {
  const paths = (await glob(`${directory}/*.js`, { absolute: true })).sort();
  const pathsByName = new Map(paths.map((path) => [basename(path, '.js'), path]));
  const modules = [];
  for (const name of names.length > 0 ? names : pathsByName.keys()) {
    if (!pathsByName.has(name))
      throw new Error(`"${name}" is not one of: ${[...pathsByName.keys()].join(', ')}.`);
    modules.push({ name, ...(await import(pathToFileURL(pathsByName.get(name)))) });
  }
  return modules;
}
