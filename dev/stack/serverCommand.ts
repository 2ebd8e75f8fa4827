import path from 'node:path';

import { execa, type Options } from 'execa';

import { getServerEnvironment, type StackConfig } from './config';
import { SERVER_DIRECTORY, VENV_BIN_DIRECTORY } from './paths';

/** Runs a program of `server/.venv` with the settings of `config`, and returns its captured standard output. */
export async function runServerCommand(
  config: StackConfig,
  program: string,
  programArguments: string[],
  stdio: Options['stdio'] = 'pipe',
): Promise<string> {
  const { stdout } = await execa(path.join(VENV_BIN_DIRECTORY, program), programArguments, {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(config),
    stdio,
  });
  return stdout ?? '';
}
