import { readConfig } from '../config.js';
import { createDependencies } from '../dependencies.js';

/** Returns a commander action that calls `run(dependencies, ...arguments, options)`. */
export const createAction =
  (run) =>
  async (...commandArguments) => {
    const dependencies = await createDependencies(readConfig(process.env));
    try {
      await run(dependencies, ...commandArguments);
    } finally {
      await dependencies.pool.end();
    }
  };
