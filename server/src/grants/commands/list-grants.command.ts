import { Command, CommandRunner } from 'nest-commander';

import { formatGrantFile } from '../grant-file.js';
import { GrantsService } from '../grants.service.js';

@Command({ name: 'grants:list', description: 'Print every grant as CSV in the import format' })
export class ListGrantsCommand extends CommandRunner {
  constructor(private readonly grantsService: GrantsService) {
    super();
  }

  async run(): Promise<void> {
    console.log(formatGrantFile(await this.grantsService.listGrants()));
  }
}
