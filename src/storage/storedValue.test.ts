import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { failNextStorageWrite } from '@test/support/storageFailures';

import { createStoredValue } from './storedValue';

const storedCount = createStoredValue({ key: 'count', schema: v.number(), defaultValue: 0 });

function incrementCount() {
  return storedCount.update((count) => count + 1);
}

async function readUnreadableCopies() {
  const keys = await AsyncStorage.getAllKeys();
  const pairs = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith('unreadable:')));
  return pairs.map(([, json]) => json);
}

describe('createStoredValue', () => {
  it('returns defaultValue for a missing key', async () => {
    expect(await storedCount.read()).toBe(0);
  });

  it('writes the value with its format version', async () => {
    await incrementCount();

    expect(await AsyncStorage.getItem('count')).toBe('{"version":1,"data":1}');
  });

  it('serializes concurrent updates', async () => {
    await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

    expect(await storedCount.read()).toBe(3);
  });

  it('runs the next update after a failed one', async () => {
    failNextStorageWrite();

    await expect(incrementCount()).rejects.toThrow('Storage is full');
    expect(await incrementCount()).toBe(1);
  });

  describe.each([
    ['truncated JSON', '{"version":1,"da'],
    ['a newer format version', '{"version":2,"data":5}'],
    ['a value that fails the schema', '{"version":1,"data":"five"}'],
  ])('with %s in storage', (_description, json) => {
    beforeEach(() => AsyncStorage.setItem('count', json));

    it('returns defaultValue', async () => {
      expect(await storedCount.read()).toBe(0);
    });

    it('copies the stored value before replacing it', async () => {
      await incrementCount();

      expect(await readUnreadableCopies()).toEqual([json]);
    });

    it('keeps the stored value when the copy fails', async () => {
      failNextStorageWrite();

      await expect(incrementCount()).rejects.toThrow();
      expect(await AsyncStorage.getItem('count')).toBe(json);
    });
  });
});
