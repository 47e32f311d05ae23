import { Command, CommandRunner } from 'nest-commander';
import { z } from 'zod';

import { grantKeySchema } from '../grant-row.js';
import { GrantsService } from '../grants.service.js';

@Command({
  name: 'grants:revoke',
  arguments: '<store> <store_identifier>',
  description: 'Delete one grant',
})
export class RevokeGrantCommand extends CommandRunner {
  constructor(private readonly grantsService: GrantsService) {
    super();
  }

  async run(args: string[]): Promise<void> {
    if (args.length > 2) throw new Error(`Expected 2 arguments, received ${args.length}`);
    const result = grantKeySchema.safeParse({ store: args[0], store_identifier: args[1] });
    if (!result.success) throw new Error(z.prettifyError(result.error));

    const { store, store_identifier: storeIdentifier } = result.data;
    const isRevoked = await this.grantsService.revokeGrant(store, storeIdentifier);
    if (!isRevoked) throw new Error(`No ${store} grant has store_identifier ${storeIdentifier}`);
    console.log(`Revoked the ${store} grant ${storeIdentifier}`);
  }
}
