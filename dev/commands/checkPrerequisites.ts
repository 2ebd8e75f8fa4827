import { program } from 'commander';

import { runProgram } from './runProgram';
import { getDevConfig } from '../stack/config';
import { checkPrerequisites } from '../stack/prerequisites';

await runProgram(program.action(() => checkPrerequisites(getDevConfig())));
