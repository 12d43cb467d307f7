import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { DeviceStorage, StoredChange } from './storage.types';

// Android stores a value of any size but cannot read one past 2 MB back. So a long value is stored in parts, and its key,
// written last, names them.

/** A character takes up to 3 bytes. */
const PART_LENGTH = 400_000;
const PARTS = 'parts|';
const IN_PARTS = '\u0001';

const oneAtATime = pLimit(1);
/** Read once: listing every key on each write would grow with the shop. */
let partKeys: Set<string> | undefined;

async function keys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function stored(wanted: readonly string[]): Promise<(string | null)[]> {
  if (wanted.length === 0) return [];
  // Android answers in an order of its own.
  const found = new Map(await AsyncStorage.multiGet(wanted));
  return wanted.map((key) => found.get(key) ?? null);
}

async function read(wanted: readonly string[]): Promise<(string | null)[]> {
  const values = await stored(wanted);
  return Promise.all(
    values.map(async (value) => (value?.startsWith(IN_PARTS) ? (await stored(JSON.parse(value.slice(1)))).join('') : value)),
  );
}

function partsOf(key: string, value: string, taken: Set<string>): [string, string][] {
  const parts: [string, string][] = [];
  for (let start = 0, serial = 0; start < value.length; serial++) {
    const name = `${PARTS}${key}|${serial}`;
    if (taken.has(name)) continue;
    const splitsAPair = (value.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH + (splitsAPair ? 1 : 0);
    parts.push([name, value.slice(start, end)]);
    start = end;
  }
  return parts;
}

async function writeStep(step: readonly StoredChange[]): Promise<void> {
  const taken = (partKeys ??= new Set(await keys(PARTS)));
  const changed = new Set(step.map(([key]) => key));
  const oldParts = [...taken].filter((name) => changed.has(name.slice(PARTS.length, name.lastIndexOf('|'))));
  const values: [string, string][] = [];
  const removed: string[] = [];
  for (const [key, value] of step) {
    if (value === null) removed.push(key);
    else if (value.length <= PART_LENGTH && !value.startsWith(IN_PARTS)) values.push([key, value]);
    else {
      const parts = partsOf(key, value, taken);
      for (const [name] of parts) taken.add(name);
      await AsyncStorage.multiSet(parts);
      values.push([key, IN_PARTS + JSON.stringify(parts.map(([name]) => name))]);
    }
  }
  if (values.length > 0) await AsyncStorage.multiSet(values);
  if (removed.length > 0) await AsyncStorage.multiRemove(removed);
  if (oldParts.length > 0) await AsyncStorage.multiRemove(oldParts);
  for (const name of oldParts) taken.delete(name);
}

export const deviceStorage: DeviceStorage = {
  keys,
  read: (wanted) => oneAtATime(() => read(wanted)),
  entries: (prefix) =>
    oneAtATime(async () => {
      const found = await keys(prefix);
      const values = await read(found);
      return found.flatMap((key, index): [string, string][] => (values[index] == null ? [] : [[key, values[index]]]));
    }),
  write: (steps) =>
    oneAtATime(async () => {
      for (const step of steps) await writeStep(step);
    }),
};
