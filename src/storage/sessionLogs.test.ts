import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSampleLogs } from '@dev/sampleLogs';
import { createSessionLog } from '@test/support/factories';

import { deleteSessionLog, readSessionLogs, writeSessionLogs } from './sessionLogs';

const olderLog = createSessionLog({ endedAt: '2027-01-08T20:00:00+09:00' });
const newerLog = createSessionLog({ endedAt: '2027-01-08T12:00:00.000Z' });

describe('session log storage', () => {
  it('reads logs in descending order of endedAt', async () => {
    await writeSessionLogs([olderLog, newerLog]);

    expect(await readSessionLogs()).toEqual([newerLog, olderLog]);
  });

  it('replaces the log with the same ID', async () => {
    await writeSessionLogs([olderLog]);
    await writeSessionLogs([{ ...olderLog, feeling: 5 }]);

    expect(await readSessionLogs()).toEqual([{ ...olderLog, feeling: 5 }]);
  });

  it('applies a deletion after a write that is still pending', async () => {
    await Promise.all([writeSessionLogs([olderLog, newerLog]), deleteSessionLog(newerLog.id)]);

    expect(await readSessionLogs()).toEqual([olderLog]);
  });

  it('accesses only the key of the log that it writes', async () => {
    await writeSessionLogs(createSampleLogs(20));
    jest.clearAllMocks();

    await writeSessionLogs([newerLog]);

    const key = `sessionLog:${newerLog.id}`;
    expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
    expect(jest.mocked(AsyncStorage.multiGet).mock.calls).toEqual([[[key]]]);
    expect(jest.mocked(AsyncStorage.multiSet).mock.calls).toEqual([[[[key, expect.any(String)]]]]);
  });

  it('reads a long history in batches of 250 keys', async () => {
    const logs = createSampleLogs(501);
    await writeSessionLogs(logs);
    jest.clearAllMocks();

    expect(await readSessionLogs()).toHaveLength(501);
    expect(jest.mocked(AsyncStorage.multiGet).mock.calls.map(([keys]) => keys.length)).toEqual([
      250, 250, 1,
    ]);
  });

  it.each([
    ['truncated JSON', '{"version":1,"data":{"id'],
    ['a newer format version', JSON.stringify({ version: 2, data: newerLog })],
    [
      'an impossible date',
      JSON.stringify({ version: 1, data: { ...newerLog, endedAt: '2027-02-31T00:00:00Z' } }),
    ],
  ])('skips a log with %s and keeps its stored value', async (_description, json) => {
    const key = `sessionLog:${newerLog.id}`;
    await AsyncStorage.setItem(key, json);
    await writeSessionLogs([olderLog]);

    expect(await readSessionLogs()).toEqual([olderLog]);
    expect(await AsyncStorage.getItem(key)).toBe(json);
  });
});
