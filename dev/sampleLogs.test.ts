import { readSessionLogs, writeSessionLogs } from '@/storage/sessionLogs';
import { createSessionLog } from '@test/support/factories';

import { seedSessionLogs } from './sampleLogs';

describe('seedSessionLogs', () => {
  it('writes logCount valid logs that ended in the past', async () => {
    await seedSessionLogs(30);

    const logs = await readSessionLogs();
    expect(logs.filter(({ endedAt }) => Date.parse(endedAt) < Date.now())).toHaveLength(30);
  });

  it('writes nothing when storage holds a log', async () => {
    const log = createSessionLog();
    await writeSessionLogs([log]);

    await seedSessionLogs(30);

    expect(await readSessionLogs()).toEqual([log]);
  });
});
