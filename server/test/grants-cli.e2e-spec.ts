import { Test } from '@nestjs/testing';
import { basename, dirname } from 'node:path';
import { DataSource } from 'typeorm';

import { CliModule } from '../src/cli.module.js';
import { loadServerConfig, serverConfig } from '../src/config/server.config.js';
import { ImportGrantsCommand } from '../src/grants/commands/import-grants.command.js';
import { ListGrantsCommand } from '../src/grants/commands/list-grants.command.js';
import { RevokeGrantCommand } from '../src/grants/commands/revoke-grant.command.js';
import { IMPORT_BATCH_SIZE } from '../src/grants/grants.service.js';
import { writeTemporaryFile } from './temporary-file.js';

const HEADER = 'store,store_identifier,guided,unlimited_favorites,expires_at';
const APPLE_ROW = 'app_store,704000000123456789,true,false,2030-01-01T00:00:00.000Z';
const PLAY_ROW = 'play_store,GPA.1234-5678-9012-34567,false,true,';

async function createCli() {
  const module = await Test.createTestingModule({ imports: [CliModule] })
    .overrideProvider(serverConfig.KEY)
    .useValue(loadServerConfig({ DATABASE_PATH: ':memory:' }))
    .compile();
  onTestFinished(() => module.close());
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const getOutput = () => String(log.mock.lastCall?.[0]);
  return {
    module,
    getOutput,
    importRows: (...rows: string[]) =>
      module.get(ImportGrantsCommand).run([writeTemporaryFile([HEADER, ...rows].join('\n'))]),
    revokeGrant: (...args: string[]) => module.get(RevokeGrantCommand).run(args),
    listRows: async () => {
      await module.get(ListGrantsCommand).run();
      return getOutput().split('\n');
    },
  };
}

describe('grants:import', () => {
  it('stores rows that grants:list prints unchanged', async () => {
    const cli = await createCli();

    await cli.importRows(PLAY_ROW, APPLE_ROW);

    expect(await cli.listRows()).toEqual([HEADER, APPLE_ROW, PLAY_ROW]);
  });

  it('is idempotent', async () => {
    const cli = await createCli();
    await cli.importRows(APPLE_ROW);

    await cli.importRows(APPLE_ROW);

    expect(cli.getOutput()).toBe('Imported grants: 0 new, 1 existing');
    expect(await cli.listRows()).toEqual([HEADER, APPLE_ROW]);
  });

  it('replaces a listed grant and keeps an unlisted one', async () => {
    const cli = await createCli();
    const updatedRow = 'app_store,704000000123456789,false,true,';
    await cli.importRows(APPLE_ROW, PLAY_ROW);

    await cli.importRows(updatedRow);

    expect(await cli.listRows()).toEqual([HEADER, updatedRow, PLAY_ROW]);
  });

  it('imports nothing when one row is invalid', async () => {
    const cli = await createCli();

    await expect(cli.importRows(APPLE_ROW, 'app_store,1,maybe,no,')).rejects.toThrow('Row 3');

    expect(await cli.listRows()).toEqual([HEADER]);
  });

  it('rolls back earlier batches when a write fails', async () => {
    const cli = await createCli();
    const rows = Array.from({ length: IMPORT_BATCH_SIZE }, (_, index) => `app_store,${index},1,1,`);
    await cli.module.get(DataSource).query(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON grants WHEN NEW.store = 'play_store'
      BEGIN SELECT RAISE(ABORT, 'write failed'); END
    `);

    await expect(cli.importRows(...rows, PLAY_ROW)).rejects.toThrow('write failed');

    expect(await cli.listRows()).toEqual([HEADER]);
  });

  it('resolves a relative path against the directory in which npm was started', async () => {
    const cli = await createCli();
    const path = writeTemporaryFile(`${HEADER}\n${APPLE_ROW}`);
    vi.stubEnv('INIT_CWD', dirname(path));

    await cli.module.get(ImportGrantsCommand).run([basename(path)]);

    expect(cli.getOutput()).toBe('Imported grants: 1 new, 0 existing');
  });
});

describe('grants:revoke', () => {
  it('deletes one grant, also by an order ID with a renewal suffix', async () => {
    const cli = await createCli();
    await cli.importRows(APPLE_ROW, PLAY_ROW);

    await cli.revokeGrant('play_store', 'GPA.1234-5678-9012-34567..3');

    expect(await cli.listRows()).toEqual([HEADER, APPLE_ROW]);
  });

  it.each([
    [['app_store', '1'], 'No app_store grant has store_identifier 1'],
    [['other', '1'], 'expected app_store or play_store'],
    [['app_store', '1', '2'], 'Expected 2 arguments, received 3'],
  ])('rejects the arguments %j', async (args, expectedMessage) => {
    const cli = await createCli();

    await expect(cli.revokeGrant(...args)).rejects.toThrow(expectedMessage);
  });
});
