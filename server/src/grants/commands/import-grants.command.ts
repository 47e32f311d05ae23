import { Command, CommandRunner } from 'nest-commander';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { parseGrantFile } from '../grant-file.js';
import { GrantsService } from '../grants.service.js';

@Command({
  name: 'grants:import',
  arguments: '<file>',
  description: 'Insert or replace the grants of a CSV file, all or none',
})
export class ImportGrantsCommand extends CommandRunner {
  constructor(private readonly grantsService: GrantsService) {
    super();
  }

  async run([file, ...otherFiles]: [string, ...string[]]): Promise<void> {
    if (otherFiles.length > 0) {
      throw new Error(`Expected 1 file, received ${otherFiles.length + 1}`);
    }
    // npm runs scripts in the package directory; INIT_CWD is the operator's working directory.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    const grants = parseGrantFile(await readFile(path));
    const insertedCount = await this.grantsService.importGrants(grants);
    console.log(`Imported grants: ${insertedCount} new, ${grants.length - insertedCount} existing`);
  }
}
