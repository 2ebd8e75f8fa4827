import path from 'node:path';

import { execa } from 'execa';

import { getServerEnvironment, type StackConfig } from './config';
import { SERVER_DIRECTORY, VENV_BIN_DIRECTORY } from './paths';
import type { Command } from './processGroup';

/** Describes a program of `server/.venv` with the settings of `config`. */
export function buildServerCommand(config: StackConfig, program: string, args: string[]): Command {
  return {
    file: path.join(VENV_BIN_DIRECTORY, program),
    args,
    options: { cwd: SERVER_DIRECTORY, env: getServerEnvironment(config) },
  };
}

/** Runs a program of `server/.venv` to its end. Its output appears only in the error of a failure. */
export async function runServerProgram(config: StackConfig, program: string, args: string[]): Promise<void> {
  const { file, options } = buildServerCommand(config, program, args);
  await execa(file, args, options);
}
