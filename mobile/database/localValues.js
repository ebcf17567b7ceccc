import { mergeLocalValues } from './state.js';

const KEY_PREFIX = 'values/';

/** Small values of the user that stay on this phone, such as the sync cursor. All load at start. */
export function createLocalValues(userStorage, store) {
  const getValue = (name) => store.getState().localValues[name] ?? undefined;

  /** For callers that already hold the storage lock. */
  async function writeValue(name, value) {
    await userStorage.writeValues([[KEY_PREFIX + name, value ?? null]]);
    store.dispatch(mergeLocalValues({ [name]: value }));
  }

  const updateValue = (name, getNextValue) =>
    userStorage.runExclusive(() => writeValue(name, getNextValue(getValue(name))));

  const setValue = (name, value) => updateValue(name, () => value);

  /** Sets `entry` aside, counts it for the Sync screen, and makes sync pull everything again. */
  async function reportUnreadable(entry) {
    await writeValue('syncPosition', { ...getValue('syncPosition'), needsFullPull: true });
    await writeValue('unreadableValueCount', (getValue('unreadableValueCount') ?? 0) + 1);
    await userStorage.quarantineValue(entry);
  }

  async function load(keys) {
    const entries = await userStorage.readValues(keys.filter((key) => key.startsWith(KEY_PREFIX)));
    const pairs = entries.map(({ key, value }) => [key.slice(KEY_PREFIX.length), value]);
    store.dispatch(mergeLocalValues(Object.fromEntries(pairs)));
    for (const entry of entries) {
      if (entry.value === undefined) await reportUnreadable(entry);
    }
  }

  return { load, getValue, setValue, updateValue, writeValue, reportUnreadable };
}
