import AsyncStorage from '@react-native-async-storage/async-storage';

import { type EntrySchema, parseEntry, writeEntries } from './storageEntry';
import { createTaskQueue } from './taskQueue';

interface StoredValueOptions<Value> {
  key: string;
  schema: EntrySchema<Value>;
  /** Returned while the stored value is missing or unreadable. */
  defaultValue: Value;
}

interface StoredValue<Value> {
  read: () => Promise<Value>;
  /** Reads, transforms and writes atomically. Resolves with the written value. */
  update: (getNextValue: (currentValue: Value) => Value) => Promise<Value>;
}

export function createStoredValue<Value>({
  key,
  schema,
  defaultValue,
}: StoredValueOptions<Value>): StoredValue<Value> {
  const enqueueTask = createTaskQueue();

  async function readValue(): Promise<Value> {
    return parseEntry(schema, await AsyncStorage.getItem(key)) ?? defaultValue;
  }

  return {
    read: () => enqueueTask(readValue),
    update: (getNextValue) =>
      enqueueTask(async () => {
        const value = getNextValue(await readValue());
        await writeEntries(schema, [{ key, value }]);
        return value;
      }),
  };
}
