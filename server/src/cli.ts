import { CommandFactory } from 'nest-commander';

import { CliModule } from './cli.module.js';

function reportError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

// serviceErrorHandler receives the errors of a command; the promise rejects for those of startup.
await CommandFactory.run(CliModule, {
  abortOnError: false,
  serviceErrorHandler: reportError,
}).catch(reportError);
