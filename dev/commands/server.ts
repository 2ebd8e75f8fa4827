import { program } from 'commander';

import { getDevConfig } from '../stack/config';
import { runServerCommand } from '../stack/serverCommand';

await program
  .name('npm run server --')
  .description('Run a program of server/.venv with the local settings.')
  .argument('<program>', 'for example jobfinch, alembic or pytest')
  .argument('[arguments...]')
  .passThroughOptions()
  .action(async (programName: string, programArguments: string[]) => {
    await runServerCommand(getDevConfig(), programName, programArguments, 'inherit');
  })
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
