import { program } from 'commander';
import { execa } from 'execa';

import { runProgram } from './runProgram';
import { getDevConfig } from '../stack/config';
import { checkServerPackages } from '../stack/prerequisites';
import { buildServerCommand } from '../stack/serverCommand';

program
  .name('npm run server --')
  .description('Run a program of server/.venv with the local settings.')
  .argument('<program>', 'for example jobfinch, alembic or pytest')
  .argument('[arguments...]')
  .passThroughOptions()
  .action(async (programName: string, programArguments: string[]) => {
    checkServerPackages();
    const { file, args, options } = buildServerCommand(getDevConfig(), programName, programArguments);
    await execa(file, args, { ...options, stdio: 'inherit' });
  });

await runProgram(program);
