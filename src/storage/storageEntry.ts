import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const FORMAT_VERSION = 1;
const UNREADABLE_KEY_PREFIX = 'unreadable:';
const READ_BATCH_SIZE = 250;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

export type EntrySchema<Value> = v.GenericSchema<unknown, Value>;

/** Returns undefined when `json` is missing, malformed, of another version or fails `schema`. */
export function parseEntry<Value>(
  schema: EntrySchema<Value>,
  json: string | null,
): Value | undefined {
  const envelope = v.safeParse(envelopeSchema, json);
  if (!envelope.success) return undefined;
  const result = v.safeParse(schema, envelope.output.data);
  return result.success ? result.output : undefined;
}

/** Reads `keys` in sequential batches, because multiGet deduplicates its keys in quadratic time. */
export async function readPairs(keys: readonly string[]): Promise<[string, string | null][]> {
  const pairs: [string, string | null][] = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(startIndex, startIndex + READ_BATCH_SIZE);
    pairs.push(...(await AsyncStorage.multiGet(batchKeys)));
  }
  return pairs;
}

/** Writes `entries` in one batch, after a copy of each unreadable value that they replace. */
export async function writeEntries<Value>(
  schema: EntrySchema<Value>,
  entries: readonly { key: string; value: Value }[],
): Promise<void> {
  if (entries.length === 0) return;

  const previousPairs = await readPairs(entries.map(({ key }) => key));
  for (const [key, json] of previousPairs) {
    if (json !== null && parseEntry(schema, json) === undefined) {
      await AsyncStorage.setItem(`${UNREADABLE_KEY_PREFIX}${key}:${Date.now()}`, json);
    }
  }
  await AsyncStorage.multiSet(
    entries.map(({ key, value }) => [
      key,
      JSON.stringify({ version: FORMAT_VERSION, data: value }),
    ]),
  );
}
